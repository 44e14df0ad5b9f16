import type {PokerGame, Stakes} from '@feltside/poker';
import i18next from 'i18next';
import {formatChips} from './chips';

/** `5 / 10`. */
export function formatBlinds({smallBlind, bigBlind}: Omit<Stakes, 'ante'>): string {
  return `${formatChips(smallBlind)} / ${formatChips(bigBlind)}`;
}

/** `Hold'em · 5 / 10`, followed by the ante if there is one. */
export function formatStakes({game, ante, ...blinds}: Stakes & {game: PokerGame}) {
  const stakes = `${i18next.t(`games.${game}`)} · ${formatBlinds(blinds)}`;
  return ante > 0
    ? i18next.t('stakesWithAnte', {ns: 'play', stakes, ante: formatChips(ante)})
    : stakes;
}
