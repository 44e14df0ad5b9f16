import {isMyTurn} from '@feltside/poker';
import type {Page} from '@playwright/test';
import {getCheckOrCallButton, getFoldButton, raiseTo} from './tablePage';

export function getTournamentStrip(page: Page) {
  return page.getByTestId('tournament-strip');
}

/** Lets the scripted hands of `tournamentScenarios` play the user's turns through the bet bar. */
export function createBrowserEntrant(user, page: Page) {
  async function play(tableId, move) {
    await user.player.waitForView(tableId, isMyTurn);
    if (typeof move === 'number') {
      await raiseTo(page, move);
    } else {
      await (move === 'fold' ? getFoldButton(page) : getCheckOrCallButton(page)).click();
    }
    await user.player.waitForView(tableId, view => !isMyTurn(view));
  }
  return {...user, player: {play}};
}
