/** Returns a uniformly distributed integer in [0, length). */
export type GetRandomIndex = (length: number) => number;

export function shuffleItems<Item>(items: readonly Item[], getRandomIndex: GetRandomIndex): Item[] {
  const remaining = [...items];
  return items.flatMap(() => remaining.splice(getRandomIndex(remaining.length), 1));
}
