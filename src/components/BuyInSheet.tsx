import {getBuyInRange} from '@feltside/poker';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {formatStakes} from '../utils/stakes';
import {BuyInForm, type BuyInTable} from './BuyInForm';
import {RequestChipsSheet} from './RequestChipsSheet';
import {Sheet} from './Sheet';
import {Skeleton} from './Skeleton';
import {WalletState} from './WalletState';

interface BuyInSheetProps {
  table: BuyInTable;
  /** Defaults to the first empty seat. */
  seatIndex?: number;
  visible: boolean;
  onClose: () => void;
  onSeated?: () => void;
}

/** Takes a seat at a cash table, with chips from the club's wallet. */
export function BuyInSheet({table, seatIndex, visible, onClose, onSeated}: BuyInSheetProps) {
  const {t} = useTranslation('play');
  const [isRequestingChips, setIsRequestingChips] = useState(false);

  function handleSeated() {
    onClose();
    onSeated?.();
  }

  return (
    <>
      <Sheet
        visible={visible}
        onClose={onClose}
        title={t('buyIn.title', {table: table.name})}
        subtitle={formatStakes(table)}>
        <WalletState clubId={table.club.id} skeleton={<Skeleton className="h-64 rounded-card" />}>
          {wallet => (
            <BuyInForm
              key={table.id}
              table={table}
              seatIndex={seatIndex}
              wallet={wallet}
              onRequestChips={() => setIsRequestingChips(true)}
              onSeated={handleSeated}
            />
          )}
        </WalletState>
      </Sheet>
      <RequestChipsSheet
        clubId={table.club.id}
        defaultAmount={getBuyInRange(table).max}
        visible={isRequestingChips}
        onClose={() => setIsRequestingChips(false)}
      />
    </>
  );
}
