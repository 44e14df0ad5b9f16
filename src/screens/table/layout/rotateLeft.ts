/** Moves the first `count` items to the end. */
export function rotateLeft<Item>(items: Item[], count: number): Item[] {
  return [...items.slice(count), ...items.slice(0, count)];
}
