import {useState} from 'react';
import {useKeyboardTapGuard} from '../../../hooks/useTapGuard';
import {translateTable as t} from '../../../utils/translateTable';
import {RebuyDialog} from '../panels/RebuyDialog';
import {ControlButton} from './ControlButton';
import {ActionRow, ControlMessage, OptionRow} from './ControlRow';
import type {SeatedControlsProps} from './controlsProps';

/** For a player without chips. The dialog opens by itself, and the button brings it back. */
export function RebuyControls({table, seat}: SeatedControlsProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(true);
  const isGuarded = useKeyboardTapGuard();
  return (
    <>
      <OptionRow>
        <ControlMessage message={t('rebuy.reminder')} />
      </OptionRow>
      <ActionRow>
        <ControlButton
          tone="accent"
          label={t('rebuy.open')}
          isLocked={isGuarded}
          onPress={() => setIsDialogOpen(true)}
        />
      </ActionRow>
      {isDialogOpen && (
        <RebuyDialog
          table={table}
          deadline={seat.deadline}
          isGuarded={isGuarded}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
