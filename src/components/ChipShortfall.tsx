import type {Wallet} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Banner} from './Banner';
import {Button} from './Button';
import {ChipRequestBanner} from './ChipRequestBanner';

interface ChipShortfallProps {
  wallet: Wallet;
  onRequestChips: () => void;
}

/** Replaces the button of a buy-in that the wallet does not cover. */
export function ChipShortfall({wallet, onRequestChips}: ChipShortfallProps) {
  const {t} = useTranslation('play');
  if (wallet.latestChipRequest?.status === 'open') {
    return <ChipRequestBanner request={wallet.latestChipRequest} />;
  }
  return (
    <>
      <Banner tone="warning" message={t('buyIn.notEnoughChips')} />
      <Button label={t('chipRequest.title')} requiresConnection onPress={onRequestChips} />
    </>
  );
}
