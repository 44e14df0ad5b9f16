import type {ManagedClub} from '@feltside/contract';
import {StackActions, useNavigation} from '@react-navigation/native';
import Edit2 from 'iconsax-react-nativejs/dist/esm/Edit2';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import Slash from 'iconsax-react-nativejs/dist/esm/Slash';
import UserAdd from 'iconsax-react-nativejs/dist/esm/UserAdd';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {InviteSheet} from '../../../components/InviteSheet';
import {ListRow} from '../../../components/ListRow';
import {showErrorToast, showToast} from '../../../components/Toast';
import {useConfirm} from '../../../hooks/useConfirm';
import {useCloseClub} from '../../../hooks/useManagedClub';

function CloseClubRow({club}: {club: ManagedClub}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const closeClub = useCloseClub();

  function leaveConsole() {
    showToast({message: t('close.done', {clubName: club.name})});
    navigation.dispatch(StackActions.popToTop());
  }

  async function confirmClosing() {
    const isConfirmed = await confirm({
      title: t('close.title', {clubName: club.name}),
      message: t('close.message'),
      confirmLabel: t('close.action'),
      destructive: true,
    });
    if (isConfirmed) {
      await closeClub.mutateAsync(club.id).then(leaveConsole, showErrorToast);
    }
  }

  return (
    <ListRow
      icon={Slash}
      title={t('close.action')}
      destructive
      disabled={closeClub.isPending}
      requiresConnection
      onPress={confirmClosing}
    />
  );
}

export function ClubSettingsMenu({club}: {club: ManagedClub}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  const [isInviting, setIsInviting] = useState(false);
  const params = {clubId: club.id};
  return (
    <Card padding="rows">
      <ListRow icon={UserAdd} title={t('menu.invite')} onPress={() => setIsInviting(true)} />
      <ListRow
        icon={ReceiptText}
        title={t('ledger.title')}
        onPress={() => navigation.navigate('Ledger', params)}
      />
      <ListRow
        icon={Edit2}
        title={t('profile.title')}
        onPress={() => navigation.navigate('ClubProfile', params)}
      />
      <CloseClubRow club={club} />
      <InviteSheet
        target={{type: 'club', id: club.id}}
        visible={isInviting}
        onClose={() => setIsInviting(false)}
      />
    </Card>
  );
}
