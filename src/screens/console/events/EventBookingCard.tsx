import {ACTIVE_BOOKING_STATUSES, type EventBooking} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {BookingBadge} from '../../../components/BookingBadge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PaymentActions} from '../../../components/PaymentActions';
import {PlayerRow} from '../../../components/PlayerRow';
import {showErrorToast} from '../../../components/Toast';
import {useConfirm} from '../../../hooks/useConfirm';
import {useRevokeBooking} from '../../../hooks/useEventManagement';
import {useFormatMoney} from '../../../hooks/useFormatMoney';
import {formatDateTime} from '../../../utils/dates';

function RevokeButton({booking}: {booking: EventBooking}) {
  const {t} = useTranslation(['console', 'bookings']);
  const confirm = useConfirm();
  const revokeBooking = useRevokeBooking();
  const isPaid = booking.payment?.status === 'approved';
  const label = isPaid ? t('bookings.cancelAndRefund') : t('bookings:cancel.action');

  async function confirmRevocation() {
    const isConfirmed = await confirm({
      title: t('bookings:cancel.title'),
      message: t(isPaid ? 'bookings.cancelPaidMessage' : 'bookings.cancelUnpaidMessage'),
      confirmLabel: label,
      cancelLabel: t('bookings:cancel.keep'),
      destructive: true,
    });
    if (isConfirmed) {
      await revokeBooking.mutateAsync(booking.id).catch(showErrorToast);
    }
  }

  return (
    <Button
      label={label}
      variant="text"
      size="small"
      className="-mr-4 ml-auto"
      loading={revokeBooking.isPending}
      requiresConnection
      onPress={confirmRevocation}
    />
  );
}

export function EventBookingCard({booking}: {booking: EventBooking}) {
  const formatMoney = useFormatMoney();
  const {payment} = booking;
  const subtitle = payment
    ? `${formatMoney(payment.amount, payment.currency)} · ${payment.providerRef}`
    : formatDateTime(booking.createdAt);
  return (
    <Card padding="rows">
      <PlayerRow player={booking.player} subtitle={subtitle} />
      <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between border-t border-line">
        <BookingBadge booking={booking} className="my-2" />
        {ACTIVE_BOOKING_STATUSES.includes(booking.status) && <RevokeButton booking={booking} />}
      </View>
      {payment && <PaymentActions payment={payment} className="pb-3" />}
    </Card>
  );
}
