import {useTranslation} from 'react-i18next';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {useMember} from '../../../hooks/useMembers';
import type {ScreenProps} from '../../../types/navigation';
import {formatDay} from '../../../utils/dates';
import {MemberActions} from './MemberActions';
import {MemberCard} from './MemberCard';
import {WalletAdjustmentForm} from './WalletAdjustmentForm';

export function MemberScreen({route}: ScreenProps<'Member'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const memberQuery = useMember(route.params);
  const joinedAt = memberQuery.data?.joinedAt;
  return (
    <Screen
      title={t('member.title')}
      subtitle={joinedAt && t('member.joined', {day: formatDay(joinedAt)})}>
      <QueryState query={memberQuery}>
        {member => (
          <>
            <MemberCard member={member} />
            <WalletAdjustmentForm clubId={clubId} member={member} />
            <MemberActions clubId={clubId} member={member} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
