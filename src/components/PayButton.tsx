import type {BookingSummary} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import ScanBarcode from 'iconsax-react-nativejs/dist/esm/ScanBarcode';
import {useTranslation} from 'react-i18next';
import {useStartPayment} from '../hooks/useBookings';
import {useEventLabels} from '../hooks/useEventLabels';
import {Button} from './Button';
import {showErrorToast} from './Toast';

/** Opens the checkout of a pending booking, whose QR code is on the Booking screen. */
export function PayButton({booking}: {booking: BookingSummary}) {
  const {t} = useTranslation('bookings');
  const navigation = useNavigation();
  const startPayment = useStartPayment();
  const {buyIn} = useEventLabels(booking.event);
  const isRetry = booking.payment?.status === 'rejected';

  function openCheckout() {
    startPayment
      .mutateAsync(booking.id)
      .then(() => navigation.navigate('Booking', {bookingId: booking.id}), showErrorToast);
  }

  return (
    <Button
      label={isRetry ? t('payment.retry') : t('payment.pay', {amount: buyIn})}
      icon={ScanBarcode}
      loading={startPayment.isPending}
      requiresConnection
      onPress={openCheckout}
    />
  );
}
