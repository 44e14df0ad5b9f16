/** The most that `balance` covers or, if it is below `min`, the amount to request from the club. */
export function suggestBuyIn(balance: number, {min, max}: {min: number; max: number}): number {
  return balance < min ? max : Math.min(max, balance);
}
