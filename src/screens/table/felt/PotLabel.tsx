import type {AwardedPot, TableView} from '@feltside/poker';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {formatChips, formatChipsWithin} from '../../../utils/chips';
import {formatPlayerName} from '../../../utils/playerNames';
import type {FeltLayout} from '../layout/feltLayout';
import {FeltText} from './FeltText';
import {getPresentedPot} from './presentedPot';
import {Slot} from './Slot';

/** Leaves room for a seven-digit amount after the name. */
const MAX_WINNER_NAME_LENGTH = 10;

function shortenName(name: string): string {
  const characters = Array.from(name);
  return characters.length > MAX_WINNER_NAME_LENGTH
    ? `${characters
        .slice(0, MAX_WINNER_NAME_LENGTH - 1)
        .join('')
        .trim()}…`
    : name;
}

function describeResult(t: TFunction<'table'>, view: TableView, pot: AwardedPot): string {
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
  const {t} = useTranslation('table');
  const {scale} = layout;
  const presentedPot = getPresentedPot(view);
  if (presentedPot) {
    return (
      <Slot rect={layout.result} role="status" aria-live="polite">
        <View className="h-full max-w-full justify-center rounded-full bg-accent px-3">
          <FeltText size={12.5 * scale} weight="bold" color="on-accent">
            {describeResult(t, view, presentedPot)}
          </FeltText>
        </View>
      </Slot>
    );
  }
  return (
    view.hand && (
      <Slot rect={layout.pot}>
        <View className="h-full max-w-full justify-center rounded-full bg-black/45 px-2">
          <FeltText size={12.5 * scale}>
            {t('pot', {amount: formatChipsWithin(view.hand.totalPot, 6)})}
          </FeltText>
        </View>
      </Slot>
    )
  );
}
