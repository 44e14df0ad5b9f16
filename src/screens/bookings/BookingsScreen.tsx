import type {BookingPeriod} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Ticket from 'iconsax-react-nativejs/dist/esm/Ticket';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PeriodControl} from '../../components/PeriodControl';
import {RegistrationCard} from '../../components/RegistrationCard';
import {Screen} from '../../components/Screen';
import {BookingCard} from './components/BookingCard';
import {useBookingsAndRegistrations} from './useBookingsAndRegistrations';

export function BookingsScreen() {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const bookingsQuery = useBookingsAndRegistrations(period);
  return (
    <Screen
      title={t('listTitle')}
      scroll={false}
      headerContent={<PeriodControl value={period} onChange={setPeriod} />}>
      <PagedList
        key={period}
        query={bookingsQuery}
        items={bookingsQuery.data}
        keyExtractor={item => item.id}
        renderItem={item =>
          'prize' in item ? (
            <RegistrationCard registration={item} />
          ) : (
            <BookingCard booking={item} />
          )
        }
        empty={
          <EmptyState
            icon={Ticket}
            title={t(`empty.${period}.title`)}
            message={t(`empty.${period}.message`)}
            action={{
              label: t('findEvent'),
              onPress: () => navigation.navigate('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
}
