import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {
  expectCardNames,
  getBoardCards,
  getCheckOrCallButton,
  getMyCards,
} from '../support/tablePage';

test('a hand continues with the same cards after a server restart', async ({server, openApp}) => {
  const {page, tableId, ana, ben} = await openHeadsUpHand({server, openApp});
  await ana.player.play(tableId, 'call');
  await ben.player.play(tableId, 'check');
  await ben.player.play(tableId, 20);
  await expect(getCheckOrCallButton(page)).toHaveAccessibleName('Call 20');

  // Staying offline keeps the overlay up for as long as the assertion takes.
  await page.context().setOffline(true);
  await server.restart({downtimeMs: 60_000});
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await page.context().setOffline(false);
  await getCheckOrCallButton(page).click();

  await expectCardNames(getMyCards(page), ['Ace of hearts', 'Ace of diamonds']);
  await expectCardNames(getBoardCards(page), [
    'Two of clubs',
    'Seven of diamonds',
    'Nine of hearts',
    'Jack of spades',
  ]);
});
