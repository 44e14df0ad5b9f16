import {expect, test} from '../support/fixtures';
import {openHeadsUpHand} from '../support/seatedHand';
import {getAmountField} from '../support/tablePage';

/** A phone's browser shrinks the page to the area above the keyboard. */
const VIEWPORT_ABOVE_KEYBOARD = {width: 390, height: 520};

test('the amount field keeps its focus when the keyboard opens', async ({server, openApp}) => {
  const {page} = await openHeadsUpHand({server, openApp});
  const tallLayoutButton = page.getByRole('button', {name: 'One big blind more'});
  await expect(tallLayoutButton).toBeVisible();
  await getAmountField(page).click();

  await page.setViewportSize(VIEWPORT_ABOVE_KEYBOARD);

  await expect(tallLayoutButton).toBeHidden();
  await expect(getAmountField(page)).toBeFocused();
});
