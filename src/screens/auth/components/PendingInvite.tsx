import type {Invitation} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {ClubLogo} from '../../../components/ClubLogo';
import {Text} from '../../../components/Text';
import {useInvitationHeadline} from '../../../hooks/useInvitationHeadline';
import {useInvitation} from '../../../hooks/useInvites';
import {translateError} from '../../../services/apiError';
import {getInviteFailure} from '../../../services/invites';

function InvitationCard({invitation}: {invitation: Invitation}) {
  const {t} = useTranslation('invites');
  const headline = useInvitationHeadline(invitation);
  return (
    <Card className="flex-row items-center gap-3">
      <ClubLogo logoUrl={invitation.club.logoUrl} />
      <View className="flex-1">
        <Text weight="semibold">{headline}</Text>
        <Text variant="detail" color="soft">
          {t('pending')}
        </Text>
      </View>
    </Card>
  );
}

function InvitationPreview({code}: {code: string}) {
  const {t} = useTranslation('invites');
  const {data: invitation, error} = useInvitation(code);
  if (getInviteFailure(error)) {
    return <Banner tone="warning" message={translateError(error)} />;
  }
  return invitation ? (
    <InvitationCard invitation={invitation} />
  ) : (
    <Banner message={t('pending')} />
  );
}

/** The invite that opens after sign-in. Takes the height that the form leaves free. */
export function PendingInvite({code}: {code: string}) {
  return (
    <View className="grow justify-center">
      <InvitationPreview code={code} />
    </View>
  );
}
