const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** The Park-Miller generator: the same seed gives the same sequence. */
export function createSeededRandom(seed: number) {
  let state = ((Math.abs(seed) * MULTIPLIER) % (MODULUS - 1)) + 1;

  function nextIndex(length: number): number {
    state = (state * MULTIPLIER) % MODULUS;
    return Math.floor((state / MODULUS) * length);
  }

  return {nextIndex, pickItem: <Item>(items: readonly Item[]) => items[nextIndex(items.length)]};
}
