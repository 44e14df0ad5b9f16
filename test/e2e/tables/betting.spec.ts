import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {getAmountField, getRaiseButton, getSeat} from '../support/tablePage';

/** Ana is to act on the flop, with a stack of 1,200, a pot of 300 and nothing to call. */
async function openFlop(fixtures) {
  const hand = await openHeadsUpHand(fixtures, {
    buyIns: [1350, 1350],
    chips: 2000,
    tableValues: {smallBlind: 10, bigBlind: 20},
  });
  const {tableId, ana, ben, page} = hand;
  await ana.player.play(tableId, 150);
  await ben.player.play(tableId, 'call');
  await ben.player.play(tableId, 'check');
  await expect(getSeat(page, 'Ben')).toHaveAccessibleName('Ben, 1,200 chips, Check');
  await expect(page.getByText('Pot 300')).toBeVisible();
  return hand;
}

test('half of a pot of 300 bets 150', async ({server, openApp}) => {
  const {page} = await openFlop({server, openApp});

  await page.getByRole('radio', {name: '1/2 pot'}).click();

  await expect(getAmountField(page)).toHaveValue('150');
  await page.getByRole('button', {name: 'Bet 150'}).click();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 1,050 chips, Bet, 150 in front');
});

test('typing 5000 with a stack of 1,200 goes all-in for 1,200', async ({server, openApp}) => {
  const {page} = await openFlop({server, openApp});

  await getAmountField(page).fill('5000');

  await expect(getRaiseButton(page)).toHaveAccessibleName('All-in 1,200');
  await getRaiseButton(page).click();
  await expect(getSeat(page, 'You')).toHaveAccessibleName('You, 0 chips, All-in, 1,200 in front');
});
