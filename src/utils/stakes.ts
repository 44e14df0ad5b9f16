import type {PokerGame, Stakes} from '@feltside/poker';
import i18next from 'i18next';
import {formatChips} from './chips';

/** `Hold'em · 5 / 10`, followed by the ante if there is one. */
export function formatStakes({game, smallBlind, bigBlind, ante}: Stakes & {game: PokerGame}) {
  const stakes = `${i18next.t(`games.${game}`)} · ${formatChips(smallBlind)} / ${formatChips(bigBlind)}`;
  return ante > 0
    ? i18next.t('stakesWithAnte', {ns: 'play', stakes, ante: formatChips(ante)})
    : stakes;
}
