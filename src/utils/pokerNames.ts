import {getRank, getSuit, type Card, type HandDescription, type Rank} from '@feltside/poker';
import i18next from 'i18next';

export function formatRank(rank: Rank): string {
  return rank === 'T' ? '10' : rank;
}

/** By language and card. A table switch names every card in view. */
const cardNameCache = new Map<string, string>();

/** `Ace of hearts`. */
export function formatCardName(card: Card): string {
  const cacheKey = `${i18next.language} ${card}`;
  const name =
    cardNameCache.get(cacheKey) ??
    i18next.t('cards.name', {
      ns: 'table',
      rank: i18next.t(`cards.ranks.${getRank(card)}`, {ns: 'table'}),
      suit: i18next.t(`cards.suits.${getSuit(card)}`, {ns: 'table'}),
    });
  cardNameCache.set(cacheKey, name);
  return name;
}

/** `Pair of kings`, `Flush, ace high` or `Two pair, K and 9`. */
export function formatHandName({category, ranks}: HandDescription): string {
  const t = i18next.getFixedT(null, 'table');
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
  const t = i18next.getFixedT(null, 'table');
  return potIndex === 0 ? t(`pots.${length}.main`) : t(`pots.${length}.side`, {number: potIndex});
}
