import type {Decision, Payment} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useConfirm} from '../hooks/useConfirm';
import {useFormatMoney} from '../hooks/useFormatMoney';
import {useMarkRefunded, useResolvePayment} from '../hooks/usePayments';
import {Button} from './Button';
import {DecisionButtons} from './DecisionButtons';
import {showErrorToast, showToast} from './Toast';

function PaymentDecision({payment}: {payment: Payment}) {
  const {t} = useTranslation('console');
  const resolvePayment = useResolvePayment(payment.id);

  async function sendDecision(decision: Decision) {
    const {status} = await resolvePayment.mutateAsync(decision);
    showToast({message: t(`payments.results.${status}`)});
  }

  return (
    <DecisionButtons
      rejectionPrompt={{title: t('payments.reject.title'), message: t('payments.reject.message')}}
      pendingDecision={resolvePayment.isPending ? resolvePayment.variables : null}
      onApprove={() => sendDecision('approved').catch(showErrorToast)}
      onReject={() => sendDecision('rejected').catch(showErrorToast)}
    />
  );
}

function MarkRefundedButton({payment}: {payment: Payment}) {
  const {t} = useTranslation('console');
  const confirm = useConfirm();
  const formatMoney = useFormatMoney();
  const markRefunded = useMarkRefunded();

  async function confirmRefund() {
    const isConfirmed = await confirm({
      title: t('payments.refund.title', {amount: formatMoney(payment.amount, payment.currency)}),
      message: t('payments.refund.message'),
      confirmLabel: t('payments.refund.action'),
    });
    if (isConfirmed) {
      await markRefunded.mutateAsync(payment.id).catch(showErrorToast);
    }
  }

  return (
    <Button
      label={t('payments.refund.action')}
      variant="tonal"
      size="small"
      loading={markRefunded.isPending}
      requiresConnection
      onPress={confirmRefund}
    />
  );
}

/** What a manager can do with a payment. Renders nothing for a settled one. */
export function PaymentActions({payment, className}: {payment: Payment; className?: string}) {
  if (payment.status !== 'created' && payment.status !== 'refund_due') {
    return null;
  }
  return (
    <View className={className}>
      {payment.status === 'created' ? (
        <PaymentDecision payment={payment} />
      ) : (
        <MarkRefundedButton payment={payment} />
      )}
    </View>
  );
}
