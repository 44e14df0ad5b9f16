import type {BookingSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {getBookingState, type BookingState} from '../utils/bookings';
import {Badge, type BadgeTone} from './Badge';

const TONES: Record<BookingState, BadgeTone> = {
  pending: 'warning',
  paid: 'success',
  confirmed: 'success',
  seated: 'accent',
  cancelled: 'neutral',
  expired: 'neutral',
  refund_due: 'danger',
  refunded: 'neutral',
};

interface BookingBadgeProps {
  booking: Pick<BookingSummary, 'status' | 'payment'>;
  className?: string;
}

export function BookingBadge({booking, className}: BookingBadgeProps) {
  const {t} = useTranslation('bookings');
  const state = getBookingState(booking);
  return <Badge label={t(`states.${state}`)} tone={TONES[state]} className={className} />;
}
