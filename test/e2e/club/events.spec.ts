import {eventEditorRoutes} from '@feltside/contract';
import moment from 'moment';
import {DAY_MS} from '../../../server/src/clock';
import {createDays, publishEvent} from '../../support/bookingScenarios';
import {expect, test} from '../support/fixtures';
import {
  assignSeat,
  chooseOption,
  fillFields,
  getButton,
  getField,
  getText,
  pressAndConfirm,
} from './consolePage';

const EVENT_FIELDS = {
  'Event name': 'Spring Open',
  'Buy-in': '50',
  Seats: '18',
  'Starting stack': '20.000',
  'Minutes per level': '15',
};

async function publishAndListEvents(page, club) {
  await getButton(page, 'Publish event').click();
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  const request = {params: {clubId: club.id}, query: {period: 'upcoming'}};
  return (await club.manager.call(eventEditorRoutes.list, request)).items;
}

// The club is in Buenos Aires (UTC-3), and the manager's device is in Tokyo (UTC+9).
for (const [mode, zone, utcTime] of [
  ['Live', 'club', '22:30'],
  ['Online', 'device', '10:30'],
]) {
  test(`${mode} events are scheduled in ${zone} time`, async ({server, openApp}) => {
    const club = await server.createClub();
    const path = `/clubs/${club.id}/console/events/new`;
    const page = await openApp({user: club.manager, path, timezoneId: 'Asia/Tokyo'});
    await chooseOption(page, mode);
    await fillFields(page, EVENT_FIELDS);

    await getButton(page, 'Date: Tomorrow').click();
    await getButton(page, 'Next month').click();
    await getButton(page, '15').click();
    await getButton(page, 'Time: 8:00 PM').click();
    await chooseOption(page, '7 PM');
    await chooseOption(page, ':30');
    await getButton(page, 'Done').click();

    const month = moment().utcOffset('+09:00').add(1, 'day').add(1, 'month').format('YYYY-MM');
    expect(await publishAndListEvents(page, club)).toMatchObject([
      {startAt: `${month}-15T${utcTime}:00.000Z`, startingStack: 20_000},
    ]);
  });
}

test('an ambiguous buy-in is refused at its field, which keeps the text', async ({
  server,
  openApp,
}) => {
  const club = await server.createClub({currency: 'KWD'});
  const page = await openApp({user: club.manager, path: `/clubs/${club.id}/console/events/new`});
  await fillFields(page, {...EVENT_FIELDS, 'Buy-in': '1,250'});

  await getButton(page, 'Publish event').click();

  await expect(getText(page, /^This could mean thousands or decimals/)).toBeVisible();
  await expect(getField(page, 'Buy-in')).toHaveValue('1,250');
});

test('an edit is saved once its seats cover those taken', async ({server, openApp}) => {
  const {manager, eventId, createPendingBooking} = await publishEvent(server);
  await Promise.all([createPendingBooking(), createPendingBooking(), createPendingBooking()]);
  const page = await openApp({user: manager, path: `/events/${eventId}`});
  await getButton(page, 'Manage event').click();
  await getButton(page, 'Edit').click();

  await fillFields(page, {Seats: '2'});
  await getButton(page, 'Save').click();
  await expect(getText(page, 'More seats than this are already taken.')).toBeVisible();

  await fillFields(page, {Seats: '3'});
  await getButton(page, 'Save').click();
  await expect(getText(page, '3 of 3 seats taken')).toBeVisible();
});

test('a duplicate is scheduled a week later', async ({server, openApp}) => {
  const days = createDays(server).map(day => ({...day, startAt: day.startAt.slice(0, 16)}));
  const {club, manager, eventId} = await publishEvent(server, {days});
  const page = await openApp({user: manager, path: `/events/${eventId}/manage`});

  await getButton(page, 'Duplicate').click();

  const [original, copy] = await publishAndListEvents(page, club);
  const startAt = new Date(Date.parse(original.startAt) + 7 * DAY_MS).toISOString();
  expect(copy).toEqual({...original, id: copy.id, startAt});
});

test('cancelling an event lists its paid booking as a refund due', async ({server, openApp}) => {
  const {manager, eventId, createPaidBooking} = await publishEvent(server);
  await createPaidBooking();
  const page = await openApp({user: manager, path: `/events/${eventId}/manage`});

  await pressAndConfirm(page, 'Cancel event');

  await expect(getText(page, 'Refund due')).toBeVisible();
});

test('a paid booking is cancelled, then marked refunded', async ({server, openApp}) => {
  const {manager, eventId, createPaidBooking} = await publishEvent(server);
  await createPaidBooking();
  const page = await openApp({user: manager, path: `/events/${eventId}/manage`});

  await pressAndConfirm(page, 'Cancel and refund');
  await pressAndConfirm(page, 'Mark refunded');

  await expect(getText(page, 'Refunded')).toBeVisible();
  await expect(getText(page, '0 of 40 seats taken')).toBeVisible();
});

test('the desk link approves nothing until the manager presses Approve', async ({
  server,
  openApp,
}) => {
  const {manager, createOpenPayment} = await publishEvent(server);
  const {payment, getBooking} = await createOpenPayment();
  const page = await openApp({user: manager, path: payment.qrData});
  await expect(getText(page, payment.providerRef)).toBeVisible();
  expect((await getBooking()).status).toBe('pending');

  await getButton(page, 'Approve').click();

  await expect.poll(async () => (await getBooking()).status).toBe('paid');
});

test('a seat that another player has is refused at its field', async ({server, openApp}) => {
  const {manager, eventId, ...scenario} = await publishEvent(server);
  await scenario.assignSeat((await scenario.createPaidBooking()).bookingId);
  await scenario.createPaidBooking({displayName: 'Ben'});
  const page = await openApp({user: manager, path: `/events/${eventId}/seating`});

  await assignSeat(page, 'Ben', {Table: '3', Seat: '7'});

  await expect(getText(page, 'Another player has this seat.')).toBeVisible();
});

test('a draw seats the players on the chosen day only', async ({server, openApp}) => {
  const days = createDays(server, ['Day 1', 'Final Table']);
  const {manager, eventId, createPaidBooking} = await publishEvent(server, {days});
  await Promise.all([createPaidBooking(), createPaidBooking()]);
  const page = await openApp({user: manager, path: `/events/${eventId}/seating`});

  await chooseOption(page, 'Final Table');
  await getButton(page, 'Draw seats').click();
  await getButton(page, 'Draw and notify').click();

  await expect(getText(page, /^Table 1, seat \d, stack 20,000$/)).toHaveCount(2);
  await chooseOption(page, 'Day 1');
  await expect(getText(page, 'No seat assigned')).toHaveCount(2);
});
