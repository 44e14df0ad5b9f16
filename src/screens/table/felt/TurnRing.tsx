import type {Turn} from '@feltside/poker';
import {CountdownRing} from '../../../components/CountdownRing';
import {findSeatLayout, type FeltLayout} from '../layout/feltLayout';
import {Slot} from './Slot';

const RING_MARGIN = 5;

/** One ring moves from seat to seat, which is cheaper than mounting a ring for each turn. */
export function TurnRing({turn, layout}: {turn: Turn; layout: FeltLayout}) {
  const avatar = findSeatLayout(layout, turn.seatIndex)?.avatar;
  return (
    avatar && (
      <Slot rect={avatar}>
        <CountdownRing
          deadline={turn.deadline}
          durationMs={turn.durationMs}
          size={avatar.width + 2 * RING_MARGIN}
        />
      </Slot>
    )
  );
}
