import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ClubPaymentCard} from '../../components/ClubPaymentCard';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {usePayment} from '../../hooks/usePayments';
import type {ScreenProps} from '../../types/navigation';

const STATUS_TONES = {
  created: 'info',
  approved: 'success',
  rejected: 'warning',
  refund_due: 'warning',
  refunded: 'info',
} as const;

/** The target of a desk QR code. Opening it changes nothing. */
export function PaymentScreen({route, navigation}: ScreenProps<'Payment'>) {
  const {t} = useTranslation('console');
  const paymentQuery = usePayment(route.params.paymentId);
  return (
    <Screen title={t('payments.title')} subtitle={paymentQuery.data?.event.club.name}>
      <QueryState query={paymentQuery}>
        {payment => (
          <>
            <Banner
              tone={STATUS_TONES[payment.status]}
              message={t(`payments.results.${payment.status}`)}
            />
            <ClubPaymentCard payment={payment} />
            <Button
              label={t('events.manageTitle')}
              variant="outline"
              onPress={() => navigation.navigate('ManagedEvent', {eventId: payment.event.id})}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
