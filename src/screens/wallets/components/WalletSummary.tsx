import type {Wallet} from '@feltside/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ChipRequestBanner} from '../../../components/ChipRequestBanner';
import {RequestChipsSheet} from '../../../components/RequestChipsSheet';
import {WalletTotals} from './WalletTotals';

export function WalletSummary({wallet}: {wallet: Wallet}) {
  const {t} = useTranslation('wallets');
  const [isRequesting, setIsRequesting] = useState(false);
  const request = wallet.latestChipRequest;
  return (
    <Card className="gap-3">
      <WalletTotals wallet={wallet} />
      {request && <ChipRequestBanner request={request} />}
      {request?.status !== 'open' && (
        <Button
          label={t('requestChips')}
          icon={Add}
          requiresConnection
          onPress={() => setIsRequesting(true)}
        />
      )}
      <RequestChipsSheet
        clubId={wallet.club.id}
        visible={isRequesting}
        onClose={() => setIsRequesting(false)}
      />
    </Card>
  );
}
