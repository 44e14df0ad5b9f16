import {BOOKING_PERIODS, type BookingPeriod} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {SegmentedControl} from './SegmentedControl';

interface PeriodControlProps {
  value: BookingPeriod;
  onChange: (period: BookingPeriod) => void;
}

export function PeriodControl(props: PeriodControlProps) {
  const {t} = useTranslation('bookings');
  const options = BOOKING_PERIODS.map(value => ({value, label: t(`periods.${value}`)}));
  return <SegmentedControl {...props} options={options} />;
}
