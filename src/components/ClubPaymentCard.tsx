import type {ClubPayment} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatDateTime} from '../utils/dates';
import {Banner} from './Banner';
import {Card} from './Card';
import {PaymentActions} from './PaymentActions';
import {PaymentDetails} from './PaymentDetails';
import {PlayerRow} from './PlayerRow';

export function ClubPaymentCard({payment}: {payment: ClubPayment}) {
  const {t} = useTranslation('console');
  const {event} = payment;
  return (
    <Card padding="rows">
      <PlayerRow
        player={payment.player}
        subtitle={`${event.name}\n${formatDateTime(event.startAt, event.utcOffsetMinutes)}`}
      />
      <View className="gap-3 pb-3">
        <PaymentDetails payment={payment} />
        {payment.status === 'created' && !payment.holdsSeat && (
          <Banner tone="warning" message={t('payments.seatReleased')} />
        )}
        <PaymentActions payment={payment} />
      </View>
    </Card>
  );
}
