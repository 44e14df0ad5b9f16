import type {Tournament} from '@feltside/contract';
import {getLevelAt, type Level} from '@feltside/poker';
import {getServerTime} from '../store/tables';
import {formatCountdown} from '../utils/dates';
import {useCountdown} from './useCountdown';

/** The level of a running tournament. Re-renders each second; the last level has no `countdown`. */
export function useTournamentLevel({
  event,
  levelMinutes,
  levels,
}: Tournament): Level & {countdown: string | null} {
  const startedAt = Date.parse(event.startAt);
  const level = getLevelAt({startedAt, levelMinutes, levels}, getServerTime());
  const remainingSeconds = useCountdown(level.endsAt);
  const countdown = level.endsAt === null ? null : formatCountdown(remainingSeconds * 1000);
  return {...level, countdown};
}
