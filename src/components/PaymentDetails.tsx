import type {Payment} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {KeyFigure} from './KeyFigure';

/** The amount and the reference, which a player and a manager compare. */
export function PaymentDetails({payment}: {payment: Payment}) {
  const {t} = useTranslation('bookings');
  const formatMoney = useFormatMoney();
  return (
    <View className="flex-row flex-wrap gap-2">
      <KeyFigure
        label={t('payment.amount')}
        value={formatMoney(payment.amount, payment.currency)}
      />
      <KeyFigure label={t('payment.reference')} value={payment.providerRef} />
    </View>
  );
}
