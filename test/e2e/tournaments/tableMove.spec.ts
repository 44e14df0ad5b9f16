import {advanceToNextHand, playAllIn, startTournament} from '../../support/tournamentScenarios';
import {getBubbles} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {getSeat, getTableHeading} from '../support/tablePage';
import {getTournamentStrip} from '../support/tournamentPage';

/** The user has just beaten one of ten entrants, so the first of two tables is about to break. */
async function openBreakingTable(server, openApp) {
  const {tables} = await startTournament(server, 10);
  const [user, loser] = tables[0].entrants;
  await playAllIn(server, tables[0], user, [loser]);
  const page = await openApp({user});
  await expect(getTableHeading(page, 'Sunday Major #1')).toBeVisible();
  return {page, breakTable: () => advanceToNextHand(server, tables[0])};
}

test('the table in view follows a move', async ({server, openApp}) => {
  const {page, breakTable} = await openBreakingTable(server, openApp);

  await breakTable();

  await expect(page.getByText(/Sunday Major: table 2, seat \d\./)).toBeVisible();
  await expect(getTableHeading(page, 'Sunday Major #2')).toBeVisible();
  await expect(getSeat(page, 'You')).toHaveAccessibleName(/2,0\d\d chips/);
  await expect(getTournamentStrip(page)).toContainText('9 left');
});

test('a bubble follows a move', async ({server, openApp}) => {
  const {page, breakTable} = await openBreakingTable(server, openApp);
  await page.getByRole('button', {name: 'Back', exact: true}).click();
  await expect(getBubbles(page)).toHaveAccessibleName(/^Sunday Major #1/);

  await breakTable();

  await expect(getBubbles(page)).toHaveAccessibleName(/^Sunday Major #2/);
});

test('the table in view follows a move made while it was disconnected', async ({
  server,
  openApp,
}) => {
  const {page, breakTable} = await openBreakingTable(server, openApp);
  await page.context().setOffline(true);
  await server.restart();

  await breakTable();
  await page.context().setOffline(false);

  await expect(getTableHeading(page, 'Sunday Major #2')).toBeVisible();
});
