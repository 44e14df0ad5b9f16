import {getLegalActions, getMySeat} from '@feltside/poker';
import {useIsFocused} from '@react-navigation/native';
import {View} from 'react-native';
import {useControlsLayout} from '../hooks/useControlsLayout';
import {AwayControls} from './AwayControls';
import {BetBar} from './BetBar';
import type {ControlsProps} from './controlsProps';
import {RaiseSizing} from './RaiseSizing';
import {RebuyControls} from './RebuyControls';
import {WaitingControls} from './WaitingControls';
import {WatcherControls} from './WatcherControls';

interface TableControlsProps extends ControlsProps {
  /** A tap meant for a sheet or dialog that has just closed must not reach the bet bar. */
  isPanelOpen: boolean;
}

function BetweenTurnsControls(props: ControlsProps) {
  const {view} = props.table;
  const seat = getMySeat(view);
  if (!seat) {
    return <WatcherControls {...props} />;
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
export function TableControls({isPanelOpen, ...props}: TableControlsProps) {
  const {height, rowGap, paddingBottom} = useControlsLayout();
  const isFocused = useIsFocused();
  const {table} = props;
  const {hand} = table.view;
  const legalActions = getLegalActions(table.view);
  const tableKey = `${table.info.id}:${isFocused}:${table.isStale}`;
  const turnKey = legalActions
    ? `${tableKey}:${hand?.number}:${hand?.turn?.number}:${isPanelOpen}`
    : '';
  return (
    <View className="justify-end px-3" style={{height, paddingBottom, gap: rowGap}}>
      <RaiseSizing table={table} legalActions={legalActions} guardKey={turnKey} />
      {legalActions && hand?.turn ? (
        <BetBar
          key={turnKey}
          table={table}
          legalActions={legalActions}
          turn={{handNumber: hand.number, turnNumber: hand.turn.number}}
        />
      ) : (
        <BetweenTurnsControls key={tableKey} {...props} />
      )}
    </View>
  );
}
