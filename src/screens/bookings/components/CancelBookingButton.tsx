import type {BookingSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {showErrorToast} from '../../../components/Toast';
import {useCancelBooking} from '../../../hooks/useBookings';
import {useConfirm} from '../../../hooks/useConfirm';

export function CancelBookingButton({booking}: {booking: BookingSummary}) {
  const {t} = useTranslation('bookings');
  const confirm = useConfirm();
  const cancelBooking = useCancelBooking();

  async function confirmCancellation() {
    const isConfirmed = await confirm({
      title: t('cancel.title'),
      message: t('cancel.message', {eventName: booking.event.name}),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await cancelBooking.mutateAsync(booking.id).catch(showErrorToast);
    }
  }

  return (
    <Button
      label={t('cancel.action')}
      variant="text"
      size="small"
      loading={cancelBooking.isPending}
      requiresConnection
      onPress={confirmCancellation}
    />
  );
}
