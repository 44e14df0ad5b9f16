import {connectMember, fetchBalance} from '../../support/tableScenarios';
import {
  advanceToNextHand,
  createTournament,
  listSeatings,
  playAllIn,
  registerUser,
} from '../../support/tournamentScenarios';
import {getBubble, getBubbles, switchToTable} from '../support/bubbles';
import {expect, test} from '../support/fixtures';
import {getCheckOrCallButton, getSeat, getTableHeading} from '../support/tablePage';
import {createBrowserEntrant, getTournamentStrip} from '../support/tournamentPage';

const SIT_AND_GO = {name: 'Turbo', type: 'sitgo', seatsTotal: 4};

test('a sit & go is played to its prizes alongside a cash table', async ({server, openApp}) => {
  const {club, event, entrants} = await createTournament(server, 2, SIT_AND_GO);
  const cashTable = await server.createTable(club, {turnSeconds: 120});
  const user = await connectMember(server, club);
  const ben = await connectMember(server, club, {displayName: 'Ben'});
  await registerUser(user, event);
  await user.player.sit(cashTable.id, 400);
  await ben.player.sit(cashTable.id, 400);
  const page = await openApp({user});
  const me = createBrowserEntrant(user, page);
  await expect(getTableHeading(page, 'Main Game')).toBeVisible();

  await test.step('the start adds a bubble and leaves the cash table in view', async () => {
    await registerUser(ben, event);
    await expect(getBubble(page, 'Turbo')).toBeVisible();
    await expect(getTableHeading(page, 'Main Game')).toBeVisible();
  });
  const [table] = await listSeatings(server, event, [me, ben, ...entrants]);

  await test.step('the table shows the level, the players left and the rank', async () => {
    await switchToTable(page, 'Turbo');
    await expect(getTournamentStrip(page)).toHaveText(/Level 1 · \d:\d\d4 left/);
    await playAllIn(server, table, me, entrants);
    await playAllIn(server, table, ben, [me]);
    await expect(getTournamentStrip(page)).toHaveText(/2 leftYou're 1st/);
  });

  await test.step('a cash turn is played through its bubble', async () => {
    await switchToTable(page, 'Main Game');
    await getCheckOrCallButton(page).click();
    await expect(getSeat(page, 'You')).toHaveAccessibleName(/390 chips/);
    await switchToTable(page, 'Turbo');
  });

  await test.step('the last hand shows the place and pays the prize', async () => {
    await playAllIn(server, table, me, [ben]);
    await advanceToNextHand(server, table);
    await expect(page.getByRole('dialog', {name: 'You won!'})).toContainText('260 chips');
    expect(await fetchBalance(user)).toBe(1000 - 400 - 100 + 260);
  });

  await test.step('the results are listed, and the cash seat remains', async () => {
    await page.getByRole('button', {name: 'View results'}).click();
    await expect(page.getByTestId('entrants')).toHaveText(/1.Alex \(you\)\+2602.Ben\+1403/);
    await expect(getBubbles(page)).toHaveAccessibleName(/^Main Game/);
  });
});

test('Leave says that blinds go on, and keeps the seat as a bubble', async ({server, openApp}) => {
  const {entrants} = await createTournament(server, 4, SIT_AND_GO);
  const page = await openApp({user: entrants[0]});

  await page.getByRole('button', {name: 'Leave table'}).click();
  await expect(page.getByRole('dialog')).toContainText('Your blinds go on');
  await page.getByRole('dialog').getByRole('button', {name: 'Leave', exact: true}).click();

  await expect(getBubble(page, 'Turbo')).toHaveAccessibleName(/Away/);
});

test('going out shows the place', async ({server, openApp}) => {
  const {event, entrants} = await createTournament(server, 4, SIT_AND_GO);
  const [table] = await listSeatings(server, event, entrants);
  const page = await openApp({user: entrants[0]});
  await expect(getTableHeading(page, 'Turbo')).toBeVisible();

  await playAllIn(server, table, entrants[1], [entrants[0]]);
  await advanceToNextHand(server, table);

  await expect(page.getByRole('dialog', {name: 'You finished 4th'})).toContainText('No prize');
});
