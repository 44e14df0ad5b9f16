import type {AwardedPot, TableView} from '@feltside/poker';

/** The pot whose winners are on display, or undefined until the hand is over. */
export function getPresentedPot({hand}: TableView): AwardedPot | undefined {
  return hand?.result?.pots[hand.result.presentedPotIndex];
}
