import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import Lock1 from 'iconsax-react-nativejs/dist/esm/Lock1';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {ClubHeading} from '../../components/ClubHeading';
import {IconButton} from '../../components/IconButton';
import {InviteSheet} from '../../components/InviteSheet';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useClub} from '../../hooks/useClub';
import type {ScreenProps} from '../../types/navigation';
import {ClubContact} from './components/ClubContact';
import {ClubReviews} from './components/ClubReviews';
import {ClubSchedule} from './components/ClubSchedule';
import {ClubTables} from './components/ClubTables';
import {MembershipActions} from './components/MembershipActions';

export function ClubScreen({route}: ScreenProps<'Club'>) {
  const {clubId} = route.params;
  const {t} = useTranslation('clubs');
  const clubQuery = useClub(clubId);
  const [isInviting, setIsInviting] = useState(false);
  const isMember = clubQuery.data?.membership?.status === 'active';
  const hasAccess = isMember || clubQuery.data?.isPrivate === false;
  return (
    <Screen
      title={t('title')}
      actions={
        hasAccess && (
          <IconButton
            icon={UserAdd}
            label={t('invite')}
            requiresConnection
            onPress={() => setIsInviting(true)}
          />
        )
      }>
      <QueryState query={clubQuery}>
        {club => (
          <>
            <Card className="gap-4">
              <ClubHeading club={club} />
              <MembershipActions club={club} />
            </Card>
            <ClubContact club={club} />
            {hasAccess ? (
              <>
                <ClubSchedule clubId={clubId} />
                <ClubTables clubId={clubId} isMember={isMember} />
              </>
            ) : (
              <Banner icon={Lock1} message={t('membersOnly')} />
            )}
            <ClubReviews club={club} />
          </>
        )}
      </QueryState>
      <InviteSheet
        target={{type: 'club', id: clubId}}
        visible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </Screen>
  );
}
