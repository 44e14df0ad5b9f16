import type {Wallet} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {formatChips} from '../../../utils/chips';
import {countOwnedChips} from '../countOwnedChips';

export function ForfeitedChips({wallets}: {wallets: Wallet[]}) {
  const {t} = useTranslation('account');
  const fundedWallets = wallets.filter(wallet => countOwnedChips(wallet) > 0);
  if (fundedWallets.length === 0) {
    return null;
  }
  return (
    <Card padding="rows">
      <Banner tone="warning" message={t('deletion.chipsWarning')} className="mb-1 mt-3" />
      {fundedWallets.map(wallet => (
        <DetailRow
          key={wallet.club.id}
          label={wallet.club.name}
          value={formatChips(countOwnedChips(wallet))}
        />
      ))}
    </Card>
  );
}
