import type {Booking, Payment} from '@feltside/contract';
import ExportSquare from 'iconsax-react-nativejs/dist/esm/ExportSquare';
import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {BookingBadge} from '../../../components/BookingBadge';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {PayButton} from '../../../components/PayButton';
import {PaymentDetails} from '../../../components/PaymentDetails';
import {QrCode} from '../../../components/QrCode';
import {Text} from '../../../components/Text';
import {showErrorToast} from '../../../components/Toast';
import {useCountdown} from '../../../hooks/useCountdown';
import {formatCountdown} from '../../../utils/dates';

const QR_CODE_SIZE = 196;

function TimeLeft({expiresAt}: {expiresAt: string}) {
  const {t} = useTranslation('bookings');
  const secondsLeft = useCountdown(Date.parse(expiresAt));
  return (
    <View accessible role="timer">
      <Text variant="caption" color="soft">
        {t('payment.timeLeft')}
      </Text>
      <Text variant="title">{formatCountdown(secondsLeft * 1000)}</Text>
    </View>
  );
}

function OpenPayment({payment}: {payment: Payment}) {
  const {t} = useTranslation('bookings');
  return (
    <>
      <QrCode value={payment.qrData} label={t('payment.qrLabel')} size={QR_CODE_SIZE} />
      <Text variant="detail" color="soft" className="text-center">
        {t(`payment.instructions.${payment.method}`)}
      </Text>
      <PaymentDetails payment={payment} />
      {payment.method === 'link' && (
        <Button
          label={t('payment.openLink')}
          icon={ExportSquare}
          onPress={() => Linking.openURL(payment.qrData).catch(showErrorToast)}
        />
      )}
    </>
  );
}

/** A pending booking: its time left, then Pay, the QR code or Retry. */
export function Checkout({booking}: {booking: Booking}) {
  const {t} = useTranslation('bookings');
  const {payment} = booking;
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <TimeLeft expiresAt={booking.expiresAt} />
        <BookingBadge booking={booking} />
      </View>
      {payment?.status === 'rejected' && <Banner tone="danger" message={t('payment.rejected')} />}
      {payment?.status === 'created' ? (
        <OpenPayment payment={payment} />
      ) : (
        <PayButton booking={booking} />
      )}
    </Card>
  );
}
