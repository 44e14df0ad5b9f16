import type {PokerGame, Stakes} from '@feltside/poker';
import i18next from 'i18next';
import {formatChips, formatCompactChips} from './chips';

/** `5 / 10`. */
export function formatBlinds(
  {smallBlind, bigBlind}: Omit<Stakes, 'ante'>,
  formatAmount = formatChips,
): string {
  return `${formatAmount(smallBlind)} / ${formatAmount(bigBlind)}`;
}

function appendAnte(stakes: string, ante: number, formatAmount = formatChips): string {
  return ante > 0
    ? i18next.t('stakesWithAnte', {ns: 'play', stakes, ante: formatAmount(ante)})
    : stakes;
}

/** `Hold'em · 5 / 10`, followed by the ante if there is one. */
export function formatStakes({game, ante, ...blinds}: Stakes & {game: PokerGame}): string {
  return appendAnte(`${i18next.t(`games.${game}`)} · ${formatBlinds(blinds)}`, ante);
}

/** To fit `maxLength` characters, drops the game, then abbreviates amounts, then drops the ante. */
export function formatStakesWithin(stakes: Stakes & {game: PokerGame}, maxLength: number): string {
  const compactBlinds = formatBlinds(stakes, formatCompactChips);
  const candidates = [
    formatStakes(stakes),
    appendAnte(formatBlinds(stakes), stakes.ante),
    appendAnte(compactBlinds, stakes.ante, formatCompactChips),
  ];
  return candidates.find(text => text.length <= maxLength) ?? compactBlinds;
}
