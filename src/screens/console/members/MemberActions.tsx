import type {Member} from '@feltside/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import Crown1 from 'iconsax-react-nativejs/dist/esm/Crown1';
import UserRemove from 'iconsax-react-nativejs/dist/esm/UserRemove';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {showErrorToast} from '../../../components/Toast';
import {useUser} from '../../../hooks/useAccount';
import {useConfirm} from '../../../hooks/useConfirm';
import {useRemoveMember, useSetMemberRole} from '../../../hooks/useMembers';
import {formatChips} from '../../../utils/chips';

export function MemberActions({clubId, member}: {clubId: string; member: Member}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const setMemberRole = useSetMemberRole();
  const removeMember = useRemoveMember();
  const isSelf = useUser()?.id === member.id;
  const memberKey = {clubId, userId: member.id};
  const nextRole = member.role === 'manager' ? 'player' : 'manager';

  async function changeRole() {
    const isConfirmed = await confirm({
      title: t(`member.roles.${nextRole}.title`, {name: member.displayName}),
      message: t(`member.roles.${nextRole}.message`),
      confirmLabel: t(`member.roles.${nextRole}.action`),
    });
    if (isConfirmed) {
      await setMemberRole.mutateAsync({...memberKey, role: nextRole});
      if (isSelf) {
        navigation.dispatch(StackActions.popToTop());
      }
    }
  }

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('member.remove.title', {name: member.displayName}),
      message: t('member.remove.message', {balance: formatChips(member.balance)}),
      confirmLabel: t('member.remove.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await removeMember.mutateAsync(memberKey);
      navigation.goBack();
    }
  }

  return (
    <Card padding="rows" className="mt-2">
      <ListRow
        icon={Crown1}
        title={t(`member.roles.${nextRole}.action`)}
        disabled={setMemberRole.isPending}
        requiresConnection
        onPress={() => changeRole().catch(showErrorToast)}
      />
      {!isSelf && (
        <ListRow
          icon={UserRemove}
          title={t('member.remove.action')}
          destructive
          disabled={removeMember.isPending}
          requiresConnection
          onPress={() => confirmRemoval().catch(showErrorToast)}
        />
      )}
    </Card>
  );
}
