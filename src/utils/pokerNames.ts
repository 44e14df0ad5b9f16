import {getRank, getSuit, type Card, type HandDescription, type Rank} from '@feltside/poker';
import {translateTable as t} from './translateTable';

function formatRank(rank: Rank): string {
  return rank === 'T' ? '10' : rank;
}

/** `Ace of hearts`. */
export function formatCardName(card: Card): string {
  return t('cards.name', {
    rank: t(`cards.ranks.${getRank(card)}`),
    suit: t(`cards.suits.${getSuit(card)}`),
  });
}

/** `Pair of kings`, `Flush, ace high` or `Two pair, K and 9`. */
export function formatHandName({category, ranks}: HandDescription): string {
  const [first = 'A', second = first] = ranks;
  if (category === 'straight_flush' && first === 'A') {
    return t('hands.royal_flush');
  }
  return t(`hands.${category}`, {
    rank: t(`cards.ranks.${first}`).toLowerCase(),
    plural: t(`cards.pluralRanks.${first}`),
    first: formatRank(first),
    second: formatRank(second),
  });
}

/** `Main pot` for index 0, then `Side pot 1` and so on. */
export function formatPotName(potIndex: number, length: 'long' | 'short' = 'long'): string {
  return potIndex === 0 ? t(`pots.${length}.main`) : t(`pots.${length}.side`, {number: potIndex});
}
