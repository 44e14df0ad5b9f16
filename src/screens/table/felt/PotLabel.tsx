import type {AwardedPot, TableView} from '@feltside/poker';
import {PALETTES} from '../../../theme/palettes';
import {formatChips, formatChipsWithin} from '../../../utils/chips';
import {formatPlayerName} from '../../../utils/playerNames';
import {translateTable as t} from '../../../utils/translateTable';
import type {FeltLayout} from '../layout/feltLayout';
import {FeltPill} from './FeltPill';
import {getPresentedPot} from './presentedPot';
import {Slot} from './Slot';

/** Leaves room for a seven-digit amount after the name. */
const MAX_WINNER_NAME_LENGTH = 10;
const POT_BACKGROUND = 'rgba(0, 0, 0, 0.45)';

function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_WINNER_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_WINNER_NAME_LENGTH - 1)
        .join('')
        .trim()}…`
    : name;
}

function describeResult(view: TableView, pot: AwardedPot): string {
  const amount = formatChips(pot.amount);
  if (pot.winners.length > 1) {
    return t('result.split', {amount});
  }
  const winner = view.seats.find(seat => seat?.userId === pot.winners[0]?.userId);
  if (!winner) {
    return t('pot', {amount});
  }
  return winner.seatIndex === view.me?.seatIndex
    ? t('result.youWin', {amount})
    : t('result.playerWins', {name: shortenName(formatPlayerName(winner.name)), amount});
}

/** The pot while a hand is played, and then who won each pot. */
export function PotLabel({view, layout}: {view: TableView; layout: FeltLayout}) {
  const {scale} = layout;
  const presentedPot = getPresentedPot(view);
  if (presentedPot) {
    return (
      <Slot rect={layout.result} role="status" aria-live="polite">
        <FeltPill
          height={layout.result.height}
          size={12.5 * scale}
          weight="bold"
          color="on-accent"
          backgroundColor={PALETTES.dark.accent}>
          {describeResult(view, presentedPot)}
        </FeltPill>
      </Slot>
    );
  }
  return (
    view.hand && (
      <Slot rect={layout.pot}>
        <FeltPill height={layout.pot.height} size={12.5 * scale} backgroundColor={POT_BACKGROUND}>
          {t('pot', {amount: formatChipsWithin(view.hand.totalPot, 6)})}
        </FeltPill>
      </Slot>
    )
  );
}
