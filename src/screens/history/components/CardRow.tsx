import type {Card} from '@feltside/poker';
import {View} from 'react-native';
import {PlayingCard} from '../../../components/PlayingCard';

const MAX_MINI_WIDTH = 26;

export function CardRow({
  cards,
  cardWidth,
  label,
}: {
  cards: Card[];
  cardWidth: number;
  label: string;
}) {
  const variant = cardWidth <= MAX_MINI_WIDTH ? 'mini' : 'regular';
  return (
    <View role="group" aria-label={label} className="flex-row gap-[3px]">
      {cards.map(card => (
        <PlayingCard key={card} card={card} width={cardWidth} variant={variant} />
      ))}
    </View>
  );
}
