import i18next from 'i18next';
import {formatCompactChips} from './chips';
import {formatCountdown} from './dates';
import type {SeatSummary} from './seatSummary';

/** `Turn · 14`, `Rebuy 1:42`, `Won 320` or `Folded`. */
export function formatSeatStatus({status, winnings}: SeatSummary, secondsLeft: number): string {
  return i18next.t(`status.${status}`, {
    ns: 'bubbles',
    seconds: secondsLeft,
    countdown: formatCountdown(secondsLeft * 1000),
    amount: formatCompactChips(winnings),
  });
}

/** `MG` for "Main Game", `T12` for "Table 12" and `Om` for "Omaha". */
export function abbreviateTableName(name: string): string {
  const [firstWord = name, ...otherWords] = name.split(/[\s\-·#]+/).filter(Boolean);
  const firstLetters = Array.from(firstWord);
  const lastWord = otherWords.at(-1);
  if (lastWord === undefined) {
    return firstLetters.slice(0, 2).join('');
  }
  const ending = /^\d{1,2}$/.test(lastWord) ? lastWord : Array.from(lastWord)[0];
  return `${firstLetters[0]}${ending}`.toUpperCase();
}
