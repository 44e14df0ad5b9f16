import {useEffect, useState} from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import {onTableEvents} from '../../../store/tableSync';
import {findSeatLayout, type FeltLayout} from '../layout/feltLayout';
import {getOffset, type Rect} from '../layout/rect';
import {ChipAmount} from './ChipAmount';
import {listChipMoves, type ChipMove} from './listChipMoves';
import {Slot} from './Slot';

const TIMINGS = {
  toPot: {delayMs: 120, duration: 380, startOpacity: 1},
  toSeat: {delayMs: 480, duration: 700, startOpacity: 0},
};

interface MovingChipsProps {
  move: ChipMove;
  origin: Rect;
  target: Rect;
  scale: number;
}

function MovingChips({move, origin, target, scale}: MovingChipsProps) {
  const {delayMs, duration, startOpacity} = TIMINGS[move.direction];
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withDelay(
      delayMs,
      withTiming(1, {duration, easing: Easing.inOut(Easing.cubic)}),
    );
  }, [delayMs, duration, progress]);

  const {x, y} = getOffset(origin, target);
  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.value, [0, 0.05, 0.92, 1], [startOpacity, 1, 1, 0]),
    transform: [{translateX: x * progress.value}, {translateY: y * progress.value}],
  }));
  return (
    <Slot aria-hidden rect={origin} style={{pointerEvents: 'none'}}>
      <Animated.View style={style}>
        <ChipAmount amount={move.amount} scale={scale} />
      </Animated.View>
    </Slot>
  );
}

/** Slides bets into the pot, and each pot to its winners. */
export function ChipMotion({tableId, layout}: {tableId: string; layout: FeltLayout}) {
  const [batch, setBatch] = useState<{version: number; moves: ChipMove[]} | null>(null);
  useEffect(
    () =>
      onTableEvents(({info, view, lastEvents}, previousView) => {
        const moves = info.id === tableId ? listChipMoves(previousView, view, lastEvents) : [];
        if (moves.length > 0) {
          setBatch({version: view.version, moves});
        }
      }),
    [tableId],
  );

  return batch?.moves.map((move, index) => {
    const seat = findSeatLayout(layout, move.seatIndex);
    const isBet = move.direction === 'toPot';
    return (
      seat && (
        <MovingChips
          key={`${batch.version}:${index}`}
          move={move}
          origin={isBet ? seat.bet : layout.pot}
          target={isBet ? layout.pot : seat.plate}
          scale={layout.scale}
        />
      )
    );
  });
}
