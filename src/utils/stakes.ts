import type {PokerGame, Stakes} from '@feltside/poker';
import i18next from 'i18next';
import {formatChips} from './chips';

/** `5 / 10`. */
export function formatBlinds(
  {smallBlind, bigBlind}: Omit<Stakes, 'ante'>,
  formatAmount = formatChips,
): string {
  return `${formatAmount(smallBlind)} / ${formatAmount(bigBlind)}`;
}

/** `Hold'em · 5 / 10`, followed by the ante if there is one. */
export function formatStakes(
  {game, ante, ...blinds}: Stakes & {game: PokerGame},
  formatAmount = formatChips,
) {
  const stakes = `${i18next.t(`games.${game}`)} · ${formatBlinds(blinds, formatAmount)}`;
  return ante > 0
    ? i18next.t('stakesWithAnte', {ns: 'play', stakes, ante: formatAmount(ante)})
    : stakes;
}
