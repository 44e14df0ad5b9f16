import {useTapGuard} from '../../../hooks/useTapGuard';
import {translateTable as t} from '../../../utils/translateTable';
import {useIntent} from '../hooks/useIntent';
import {ControlButton} from './ControlButton';
import {OptionRow} from './ControlRow';
import type {ControlsProps} from './controlsProps';

export function SeatOptions({table, openPanel}: ControlsProps) {
  const {info, view} = table;
  const {send, isSending} = useIntent();
  const isGuarded = useTapGuard();
  const {sitsOutNextHand = false, pendingTopUp = 0} = view.me ?? {};
  return (
    <OptionRow>
      <ControlButton
        role="checkbox"
        shape="option"
        tone="quiet"
        label={t('presence.sitOut')}
        isChecked={sitsOutNextHand}
        isLocked={isGuarded || isSending}
        onPress={() =>
          send({type: 'setSitOutNextHand', tableId: info.id, isEnabled: !sitsOutNextHand})
        }
      />
      {view.settings.mode === 'cash' && (
        <ControlButton
          shape="option"
          tone="quiet"
          label={t(pendingTopUp > 0 ? 'addChips.pending' : 'addChips.title')}
          amount={pendingTopUp || undefined}
          disabled={view.status !== 'open'}
          isLocked={isGuarded || table.isStale || pendingTopUp > 0}
          isBusy={table.isPurchasePending}
          onPress={() => openPanel('addChips')}
        />
      )}
    </OptionRow>
  );
}
