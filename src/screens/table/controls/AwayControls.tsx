import {getMySeat} from '@feltside/poker';
import {useShallow} from 'zustand/react/shallow';
import {useCountdown} from '../../../hooks/useCountdown';
import {useTapGuard} from '../../../hooks/useTapGuard';
import {listSeatedTables, useTablesStore, type TablesState} from '../../../store/tables';
import {formatCountdown} from '../../../utils/dates';
import {translateTable as t} from '../../../utils/translateTable';
import {useIntent} from '../hooks/useIntent';
import {ControlButton} from './ControlButton';
import {ActionRow, ControlMessage, OptionRow} from './ControlRow';
import type {SeatedControlsProps} from './controlsProps';

function listAwayTableIds(state: TablesState): string[] {
  return listSeatedTables(state)
    .filter(({view}) => getMySeat(view)?.state === 'sitting_out' && !view.me?.isLeaving)
    .map(table => table.info.id);
}

/** For a player who is sitting out, or who leaves when the hand is over. */
export function AwayControls({table: {info, view}, seat}: SeatedControlsProps) {
  const {send, isSending} = useIntent();
  const isLocked = useTapGuard() || isSending;
  const seconds = useCountdown(seat.deadline);
  const awayTableIds = useTablesStore(useShallow(listAwayTableIds));
  const isLeaving = view.me?.isLeaving;
  const sitIn = (tableIds: string[]) =>
    send(...tableIds.map(tableId => ({type: 'sitIn' as const, tableId})));
  const awayMessage =
    seat.deadline === null
      ? t('presence.awayInTournament')
      : t('presence.away', {time: formatCountdown(seconds * 1000)});

  return (
    <>
      <OptionRow>
        <ControlMessage message={isLeaving ? t('leave.pending') : awayMessage} />
      </OptionRow>
      <ActionRow>
        <ControlButton
          tone="accent"
          label={t(isLeaving ? 'leave.stay' : 'presence.back')}
          isLocked={isLocked}
          onPress={() => sitIn([info.id])}
        />
        {!isLeaving && awayTableIds.length > 1 && (
          <ControlButton
            label={t('presence.backEverywhere')}
            isLocked={isLocked}
            onPress={() => sitIn(awayTableIds)}
          />
        )}
      </ActionRow>
    </>
  );
}
