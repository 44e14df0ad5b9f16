import type {Invitation} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {JoinButton} from '../../../components/JoinButton';
import {useInvitationHeadline} from '../../../hooks/useInvitationHeadline';
import {useInviteNavigation} from '../hooks/useInviteNavigation';
import {InvitationDetails} from './InvitationDetails';
import {InviteHeading} from './InviteHeading';
import {InviteLayout} from './InviteLayout';

function getAdmission({club, membershipStatus}: Invitation) {
  if (membershipStatus === 'removed') {
    return 'removed';
  }
  return club.isPrivate ? 'private' : 'public';
}

export function JoinPrompt({code, invitation}: {code: string; invitation: Invitation}) {
  const {t} = useTranslation('invites');
  const {goBack, openDestination} = useInviteNavigation();
  const headline = useInvitationHeadline(invitation);
  const {club, destination, targetType} = invitation;
  const admission = getAdmission(invitation);

  const actions = (
    <>
      <JoinButton
        clubId={club.id}
        code={code}
        label={t(admission === 'public' ? 'join.join' : 'join.request')}
      />
      {destination && destination.type !== 'table' ? (
        <Button
          label={t('join.viewOnly')}
          variant="text"
          onPress={() => openDestination(destination, club.id)}
        />
      ) : (
        <Button label={t('join.notNow')} variant="text" onPress={goBack} />
      )}
    </>
  );

  return (
    <InviteLayout actions={actions}>
      <InviteHeading
        logoUrl={club.logoUrl}
        title={headline}
        message={t(admission === 'removed' ? 'join.removed' : `join.${admission}.${targetType}`)}
      />
      <InvitationDetails invitation={invitation} />
    </InviteLayout>
  );
}
