import type {Member} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {PlayerRow} from '../../../components/PlayerRow';
import {formatChips} from '../../../utils/chips';

export function MemberCard({member, onPress}: {member: Member; onPress?: () => void}) {
  const {t} = useTranslation(['console', 'events']);
  const {balance, role} = member;
  return (
    <Card padding="rows">
      <PlayerRow
        player={member}
        subtitle={t('events:chips', {count: balance, amount: formatChips(balance)})}
        trailing={
          role === 'manager' ? <Badge label={t('members.manager')} tone="violet" /> : undefined
        }
        onPress={onPress}
      />
    </Card>
  );
}
