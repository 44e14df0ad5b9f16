import type {PlayedHand} from '@feltside/contract';
import type {Street} from '@feltside/poker';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {formatChips} from '../../../utils/chips';
import {CardRow} from './CardRow';
import {HandSection} from './HandSection';
import {getPlayerName} from './playerName';

/** The start and end index of the board cards that each street deals. */
const BOARD_RANGES: Record<Street, [number, number]> = {
  preflop: [0, 0],
  flop: [0, 3],
  turn: [3, 4],
  river: [4, 5],
};

function ActionLine({name, action}: {name: string; action: PlayedHand['actions'][number]}) {
  const {t} = useTranslation('history');
  const isAggressive = action.type === 'bet' || action.type === 'raise';
  const text = t(`actions.${action.type}`, {
    amount: formatChips(isAggressive ? action.to : action.amount),
  });
  return (
    <View accessible role="listitem" className="flex-row justify-between gap-3">
      <Text variant="detail" color="soft" numberOfLines={1} className="min-w-16 flex-1">
        {name}
      </Text>
      <Text
        variant="detail"
        weight={isAggressive ? 'semibold' : 'regular'}
        color={action.type === 'fold' ? 'soft' : 'ink'}
        className="shrink text-right">
        {action.isAllIn ? t('allIn', {action: text}) : text}
      </Text>
    </View>
  );
}

export function StreetActions({hand, street}: {hand: PlayedHand; street: Street}) {
  const {t} = useTranslation('history');
  const title = t(`streets.${street}`);
  const cards = hand.board.slice(...BOARD_RANGES[street]);
  const actions = hand.actions.filter(action => action.street === street);
  if (actions.length === 0) {
    return null;
  }
  return (
    <HandSection
      title={title}
      trailing={cards.length > 0 && <CardRow label={title} cards={cards} cardWidth={22} />}>
      <View role="list" className="gap-1.5">
        {actions.map((action, index) => (
          <ActionLine key={index} name={getPlayerName(hand, action.seatIndex)} action={action} />
        ))}
      </View>
    </HandSection>
  );
}
