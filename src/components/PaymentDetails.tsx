import type {Payment} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {Text} from './Text';

/** The amount and the reference, which a player and a manager compare. */
export function PaymentDetails({payment}: {payment: Payment}) {
  const {t} = useTranslation('bookings');
  const formatMoney = useFormatMoney();
  const figures = [
    {label: t('payment.amount'), value: formatMoney(payment.amount, payment.currency)},
    {label: t('payment.reference'), value: payment.providerRef},
  ];
  return (
    <View className="flex-row flex-wrap gap-2">
      {figures.map(({label, value}) => (
        <View key={label} className="grow rounded-field bg-ground px-3.5 py-2.5">
          <Text variant="caption" color="soft">
            {label}
          </Text>
          <Text weight="bold" selectable>
            {value}
          </Text>
        </View>
      ))}
    </View>
  );
}
