import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ErrorBanner} from '../../components/ErrorBanner';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {SkeletonList} from '../../components/Skeleton';
import {useConfirm} from '../../hooks/useConfirm';
import {useWallets} from '../../hooks/useWallets';
import {DeletionEffects} from './components/DeletionEffects';
import {ForfeitedChips} from './components/ForfeitedChips';
import {SoleManagedClubs} from './components/SoleManagedClubs';
import {useDeleteAccount, useSoleManagedClubs} from './hooks/useAccountDeletion';

export function DeleteAccountScreen() {
  const {t} = useTranslation('account');
  const walletsQuery = useWallets();
  const clubsQuery = useSoleManagedClubs();
  const confirm = useConfirm();
  const deleteAccount = useDeleteAccount();
  const canDelete = walletsQuery.data !== undefined && clubsQuery.data?.length === 0;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (isConfirmed) {
      deleteAccount.mutate();
    }
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <ErrorBanner error={deleteAccount.error} />
          <Button
            label={t('deletion.submit')}
            variant="danger"
            loading={deleteAccount.isPending}
            disabled={!canDelete}
            requiresConnection
            onPress={confirmDeletion}
          />
        </>
      }>
      <QueryState query={clubsQuery} skeleton={<SkeletonList rowCount={1} />}>
        {clubs => (
          <>
            {clubs.length > 0 && <SoleManagedClubs clubs={clubs} />}
            <QueryState query={walletsQuery} skeleton={<SkeletonList rowCount={1} />}>
              {wallets => <ForfeitedChips wallets={wallets} />}
            </QueryState>
          </>
        )}
      </QueryState>
      <DeletionEffects />
    </Screen>
  );
}
