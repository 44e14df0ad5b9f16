import type {ClubReference, Invitation} from '@feltside/contract';
import Clock from 'iconsax-react-nativejs/dist/esm/Clock';
import CloseCircle from 'iconsax-react-nativejs/dist/esm/CloseCircle';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {JoinButton} from '../../../components/JoinButton';
import {useInviteNavigation} from '../hooks/useInviteNavigation';
import {InvitationDetails} from './InvitationDetails';
import {InviteHeading} from './InviteHeading';
import {InviteLayout} from './InviteLayout';

export function PendingJoinRequest({invitation}: {invitation: Invitation}) {
  const {t} = useTranslation('invites');
  const {openDiscover} = useInviteNavigation();
  return (
    <InviteLayout
      actions={<Button label={t('waiting.explore')} variant="tonal" onPress={openDiscover} />}>
      <InviteHeading
        logoUrl={invitation.club.logoUrl}
        status={{icon: Clock, color: 'warning'}}
        title={t('waiting.title')}
        message={t(`waiting.message.${invitation.targetType}`)}
      />
      <InvitationDetails invitation={invitation} />
    </InviteLayout>
  );
}

export function RejectedJoinRequest({code, club}: {code: string; club: ClubReference}) {
  const {t} = useTranslation('invites');
  const {openDiscover} = useInviteNavigation();
  const actions = (
    <>
      <Button label={t('actions.findClubs')} onPress={openDiscover} />
      <JoinButton clubId={club.id} code={code} label={t('rejected.askAgain')} variant="text" />
    </>
  );
  return (
    <InviteLayout actions={actions}>
      <InviteHeading
        logoUrl={club.logoUrl}
        status={{icon: CloseCircle, color: 'danger'}}
        title={t('rejected.title')}
        message={t('rejected.message', {clubName: club.name})}
      />
    </InviteLayout>
  );
}
