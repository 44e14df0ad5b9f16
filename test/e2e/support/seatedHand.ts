import {expect} from '@playwright/test';
import {startHeadsUpHand} from '../../support/tableScenarios';
import {getMyCards} from './tablePage';

/**
 * Deals `startHeadsUpHand` and opens the table in the browser of `viewer`: `ana`, who acts first,
 * or `ben`. Either one can still be played through their scripted `player`.
 */
export async function openHeadsUpHand({server, openApp}, {viewer = 'ana', ...handOptions} = {}) {
  const hand = await startHeadsUpHand(server, handOptions);
  const page = await openApp({user: hand[viewer], path: `/tables/${hand.tableId}`});
  await expect(getMyCards(page)).toHaveCount(2);
  return {...hand, page};
}
