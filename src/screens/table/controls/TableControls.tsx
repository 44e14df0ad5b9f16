import {getLegalActions, getMySeat} from '@feltside/poker';
import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useControlsLayout} from '../hooks/useControlsLayout';
import {AwayControls} from './AwayControls';
import {BetBar} from './BetBar';
import type {ControlsProps} from './controlsProps';
import {RebuyControls} from './RebuyControls';
import {WaitingControls} from './WaitingControls';
import {WatcherControls} from './WatcherControls';

interface TableControlsProps extends ControlsProps {
  /** A tap meant for a sheet or dialog that has just closed must not reach the bet bar. */
  isPanelOpen: boolean;
}

function CurrentControls({isPanelOpen, ...props}: TableControlsProps) {
  const {view} = props.table;
  const seat = getMySeat(view);
  if (!seat) {
    return <WatcherControls {...props} />;
  }
  const legalActions = getLegalActions(view);
  if (legalActions && view.hand?.turn) {
    const turn = {handNumber: view.hand.number, turnNumber: view.hand.turn.number};
    return (
      <BetBar
        key={`${turn.handNumber}:${turn.turnNumber}:${isPanelOpen}`}
        table={props.table}
        legalActions={legalActions}
        turn={turn}
      />
    );
  }
  if (seat.state === 'rebuy_window') {
    return <RebuyControls {...props} seat={seat} />;
  }
  if (seat.state === 'sitting_out' || view.me?.isLeaving) {
    return <AwayControls {...props} seat={seat} />;
  }
  return <WaitingControls {...props} seat={seat} />;
}

/** The area under the felt. A switch, a return to the screen or a reconnect restarts the tap guard. */
export function TableControls(props: TableControlsProps) {
  const {height, rowGap, paddingBottom} = useControlsLayout();
  const isFocused = useIsFocused();
  const {info, isStale} = props.table;
  return (
    <View className="justify-end px-3" style={{height, paddingBottom, gap: rowGap}}>
      <CurrentControls key={`${info.id}:${isFocused}:${isStale}`} {...props} />
    </View>
  );
}
