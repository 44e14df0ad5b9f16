import type {InboxJoinRequest, JoinDecision} from '@feltside/contract';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {DecisionButtons} from '../../../components/DecisionButtons';
import {Sheet} from '../../../components/Sheet';
import {showErrorToast, showToast} from '../../../components/Toast';
import {useResolveJoinRequest} from '../../../hooks/useRequests';
import {OpeningChipsForm} from './OpeningChipsForm';
import {RequestCard} from './RequestCard';

export function JoinRequestCard({clubId, request}: {clubId: string; request: InboxJoinRequest}) {
  const {t} = useTranslation('requests');
  const {user, inviterName} = request;
  const name = user.displayName;
  const resolution = useResolveJoinRequest(clubId, user.id);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const origin = inviterName ? t('join.invitedBy', {inviterName}) : t('join.notInvited');

  async function saveDecision(joinDecision: JoinDecision) {
    await resolution.mutateAsync(joinDecision);
    setIsSheetVisible(false);
    showToast({tone: 'success', message: t(`join.${joinDecision.decision}`, {name})});
  }

  return (
    <RequestCard request={request} detail={origin}>
      <DecisionButtons
        rejectionPrompt={{title: t('rejectTitle'), message: t('join.rejectMessage', {name})}}
        pendingDecision={resolution.isPending ? resolution.variables.decision : null}
        onApprove={() => setIsSheetVisible(true)}
        onReject={() => saveDecision({decision: 'rejected'}).catch(showErrorToast)}
      />
      <Sheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('join.approveTitle', {name})}
        subtitle={origin}>
        <OpeningChipsForm
          onSubmit={openingChips => saveDecision({decision: 'approved', openingChips})}
        />
      </Sheet>
    </RequestCard>
  );
}
