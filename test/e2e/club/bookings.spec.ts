import {sandboxPaymentGateway} from '../../../dev/server/sandboxCheckout';
import {MINUTE_MS} from '../../../server/src/clock';
import {createDays, publishEvent} from '../../support/bookingScenarios';
import {expect, test} from '../support/fixtures';
import {assignSeat, getButton, getText, pressAndConfirm} from './consolePage';

test.use({serverOptions: {paymentGateway: sandboxPaymentGateway}});

async function finishSandboxCheckout(page, buttonName) {
  await expect(page.getByRole('img', {name: 'Payment QR code'})).toBeVisible();
  const newPage = page.context().waitForEvent('page');
  await getButton(page, 'Open payment link').click();
  const checkoutPage = await newPage;
  await getButton(checkoutPage, buttonName).click();
  await expect(checkoutPage.getByRole('status')).toBeVisible();
  await checkoutPage.close();
}

test('an approved QR payment leads to a paid booking, then to a seat', async ({
  server,
  openApp,
}) => {
  const {manager, eventId} = await publishEvent(server);
  const page = await openApp({user: await server.createUser(), path: `/events/${eventId}`});
  await getButton(page, 'Reserve').click();
  await getButton(page, 'Pay €25.50').click();

  await finishSandboxCheckout(page, 'Approve payment');
  await expect(getText(page, 'Paid')).toBeVisible();

  const managerPage = await openApp({user: manager, path: `/events/${eventId}/seating`});
  await assignSeat(managerPage, 'Alex', {Table: '3', Seat: '7'});
  await expect(page.getByRole('group', {name: 'Table 3, seat 7, stack 20,000'})).toBeVisible();
  await page.goto('/notifications');
  await expect(getButton(page, /Your seat is ready.*table 3, seat 7/).first()).toBeVisible();
});

test('a declined payment keeps the booking pending, with a retry', async ({server, openApp}) => {
  const {player, bookingId} = await (await publishEvent(server)).createOpenPayment();
  const page = await openApp({user: player, path: `/bookings/${bookingId}`});

  await finishSandboxCheckout(page, 'Decline payment');
  await expect(getText(page, /^The payment was declined/)).toBeVisible();
  await expect(getText(page, 'Awaiting payment')).toBeVisible();

  await getButton(page, 'Retry payment').click();
  await finishSandboxCheckout(page, 'Approve payment');
  await expect(getText(page, 'Paid')).toBeVisible();
});

test('an unpaid booking expires after 15 minutes and frees its seat', async ({server, openApp}) => {
  const {player, bookingId} = await (await publishEvent(server)).createPendingBooking();
  const page = await openApp({user: player, path: `/bookings/${bookingId}`});
  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\d/);
  await expect(getText(page, '39 seats left')).toBeVisible();

  await server.advanceClock(15 * MINUTE_MS);

  await expect(getText(page, 'Expired')).toBeVisible();
  await expect(getText(page, '40 seats left')).toBeVisible();
});

test('a booking cancelled from My bookings moves to Past', async ({server, openApp}) => {
  const {player} = await (await publishEvent(server)).createPendingBooking();
  const page = await openApp({user: player, path: '/bookings'});

  await pressAndConfirm(page, 'Cancel booking');

  await expect(getText(page, 'No bookings yet')).toBeVisible();
  await page.getByRole('tab', {name: 'Past'}).click();
  await expect(getButton(page, /Friday Deepstack.*Cancelled/)).toBeVisible();
});

test('a full event shows Sold out', async ({server, openApp}) => {
  const {eventId, createPendingBooking} = await publishEvent(server, {seatsTotal: 2});
  await Promise.all([createPendingBooking(), createPendingBooking()]);

  const page = await openApp({user: await server.createUser(), path: `/events/${eventId}`});

  await expect(getButton(page, 'Sold out')).toBeDisabled();
});

test("a seat's day is named in the player's language, not the manager's", async ({
  server,
  openApp,
}) => {
  const days = createDays(server, ['Day 1', 'Final Table']);
  const event = await publishEvent(server, {days});
  const {player, bookingId} = await event.createPaidBooking({language: 'es'});
  await event.assignSeat(bookingId, {}, 1);
  const page = await openApp({user: player, path: '/notifications'});

  await page.getByRole('button', {name: 'Friday Deepstack · Mesa final'}).first().click();

  await expect(page.getByRole('heading', {name: 'Mesa final'})).toBeVisible();
});
