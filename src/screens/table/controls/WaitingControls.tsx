import {listPreActions, listSeats, MIN_SEATS, type Seat, type TableView} from '@feltside/poker';
import {useTapGuard} from '../../../hooks/useTapGuard';
import type {LiveTable} from '../../../store/tables';
import {translateTable as t} from '../../../utils/translateTable';
import {useIntent} from '../hooks/useIntent';
import {ControlButton} from './ControlButton';
import {ActionRow, ControlMessage} from './ControlRow';
import type {SeatedControlsProps} from './controlsProps';
import {PreActionRow} from './PreActionRow';
import {SeatOptions} from './SeatOptions';

function BigBlindChoice({table: {info, view}}: {table: LiveTable}) {
  const {send, isSending} = useIntent();
  const isGuarded = useTapGuard();
  return (
    <ActionRow role="radiogroup">
      {[false, true].map(isEnabled => (
        <ControlButton
          key={String(isEnabled)}
          role="radio"
          label={t(isEnabled ? 'presence.postBigBlind' : 'presence.waitForBigBlind')}
          amount={isEnabled ? view.settings.bigBlind : undefined}
          isChecked={view.me?.postsBigBlind === isEnabled}
          isLocked={isGuarded || isSending}
          onPress={() => send({type: 'setPostBigBlind', tableId: info.id, isEnabled})}
        />
      ))}
    </ActionRow>
  );
}

function getWaitingReason(view: TableView, seat: Seat) {
  if (view.status === 'closing') {
    return 'closing';
  }
  if (seat.handStatus === 'all_in' && !view.hand?.result) {
    return 'allIn';
  }
  if (seat.handStatus === 'playing' && !view.hand?.result) {
    return 'runout';
  }
  const activeCount = listSeats(view).filter(other => other.state === 'active').length;
  return !view.hand && activeCount < MIN_SEATS ? 'players' : 'nextHand';
}

function WaitingActions({table, seat}: SeatedControlsProps) {
  const {view} = table;
  const preActions = listPreActions(view);
  if (view.hand && preActions.length > 0) {
    const {number, street, currentBet} = view.hand;
    return (
      <PreActionRow
        key={`${number}:${street}:${currentBet}`}
        table={table}
        hand={view.hand}
        preActions={preActions}
      />
    );
  }
  if (seat.owesBigBlind && view.status === 'open') {
    return <BigBlindChoice table={table} />;
  }
  return (
    <ActionRow>
      <ControlMessage message={t(`waiting.${getWaitingReason(view, seat)}`)} />
    </ActionRow>
  );
}

/** For a seated player between turns. */
export function WaitingControls(props: SeatedControlsProps) {
  return (
    <>
      <SeatOptions {...props} />
      <WaitingActions {...props} />
    </>
  );
}
