import type {Decision, InboxChipRequest} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {DecisionButtons} from '../../../components/DecisionButtons';
import {showErrorToast, showToast} from '../../../components/Toast';
import {useResolveChipRequest} from '../../../hooks/useRequests';
import {formatChips} from '../../../utils/chips';
import {RequestCard} from './RequestCard';

export function ChipRequestCard({clubId, request}: {clubId: string; request: InboxChipRequest}) {
  const {t} = useTranslation('requests');
  const resolution = useResolveChipRequest(clubId, request.id);
  const values = {name: request.user.displayName, amount: formatChips(request.amount)};

  function saveDecision(decision: Decision) {
    resolution
      .mutateAsync(decision)
      .then(() => showToast({tone: 'success', message: t(`chips.${decision}`, values)}))
      .catch(showErrorToast);
  }

  return (
    <RequestCard
      request={request}
      amount={values.amount}
      detail={t('chips.balance', {balance: formatChips(request.balance)})}>
      <DecisionButtons
        rejectionPrompt={{title: t('rejectTitle'), message: t('chips.rejectMessage', values)}}
        pendingDecision={resolution.isPending ? resolution.variables : null}
        onApprove={() => saveDecision('approved')}
        onReject={() => saveDecision('rejected')}
      />
    </RequestCard>
  );
}
