import type {Wallet} from '@feltside/contract';
import ReceiptText from 'iconsax-react-nativejs/dist/esm/ReceiptText';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {PagedList} from '../../../components/PagedList';
import {Section} from '../../../components/Section';
import {useWalletEntries} from '../../../hooks/useWallets';
import {WalletEntryCard} from './WalletEntryCard';
import {WalletSummary} from './WalletSummary';

export function WalletActivity({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('wallets');
  const entries = useWalletEntries(wallet.club.id);
  return (
    <PagedList
      query={entries}
      items={entries.data}
      keyExtractor={entry => String(entry.id)}
      renderItem={entry => <WalletEntryCard entry={entry} />}
      header={
        <>
          <WalletSummary wallet={wallet} />
          <Section title={t('activity')} />
        </>
      }
      empty={
        <EmptyState
          icon={ReceiptText}
          title={t('noActivity.title')}
          message={t('noActivity.message')}
        />
      }
    />
  );
}
