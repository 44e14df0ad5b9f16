import {bookingRoutes, eventEditorRoutes, paymentRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {publishEvent} from '../../../test/support/bookingScenarios';
import {fetchNotificationPayloads} from '../../../test/support/fetchNotificationPayloads';
import {test} from '../../../test/support/serverTest';
import {MINUTE_MS} from '../clock';

const HOLD_MS = 15 * MINUTE_MS;

test.for([
  ['https://pay.test/river/{amount}{currency}?note={Reference}', '/river/25.50EUR?note=REF'],
  ['https://pay.test/river/%7Bamount%7D', '/river/25.50'],
  ['https://pay.test/river?id=7', '/river?id=7&amount=25.50&currency=EUR&reference=REF'],
])('the QR code fills in the payment link %s', async ([paymentLink, expectedPath], {server}) => {
  const {payment} = await (await publishEvent(server, {}, {paymentLink})).createOpenPayment();
  expect(payment.qrData).toBe(
    `https://pay.test${expectedPath.replace('REF', payment.providerRef)}`,
  );
});

test('the QR code of a club without a payment link holds the desk link', async ({server}) => {
  const {payment} = await (await publishEvent(server)).createOpenPayment();
  expect(payment).toMatchObject({method: 'desk', qrData: `${server.url}/payments/${payment.id}`});
});

test('a retried checkout opens one payment', async ({server}) => {
  const {manager, createPendingBooking, getInbox} = await publishEvent(server);
  const {startPayment} = await createPendingBooking();
  await Promise.all([startPayment(), startPayment()]);
  expect((await getInbox()).paymentsToConfirm).toHaveLength(1);
  expect(await fetchNotificationPayloads(manager, 'payment_started')).toHaveLength(1);
});

test('two managers approving one payment confirm it once', async ({server}) => {
  const {club, createOpenPayment, resolvePayment} = await publishEvent(server);
  const secondManager = await server.createMember(club, {role: 'manager'});
  const {player, payment, getBooking} = await createOpenPayment();
  await Promise.all([
    resolvePayment(payment.id, 'approved'),
    resolvePayment(payment.id, 'approved', secondManager),
  ]);
  expect(await getBooking()).toMatchObject({status: 'paid', event: {seatsTaken: 1}});
  expect(await fetchNotificationPayloads(player, 'payment_approved')).toHaveLength(1);
});

test('an approved payment cannot be rejected', async ({server}) => {
  const {createPaidBooking, resolvePayment} = await publishEvent(server);
  const {payment} = await createPaidBooking();
  await expect(resolvePayment(payment.id, 'rejected')).rejects.toMatchObject({
    code: 'request_already_resolved',
  });
});

test('a rejected payment keeps the booking pending until a retry is approved', async ({server}) => {
  const {createOpenPayment, resolvePayment} = await publishEvent(server);
  const {payment, getBooking, startPayment} = await createOpenPayment();
  await resolvePayment(payment.id, 'rejected');
  expect(await getBooking()).toMatchObject({status: 'pending', payment: {status: 'rejected'}});
  await startPayment();
  await resolvePayment(payment.id, 'approved');
  expect((await getBooking()).status).toBe('paid');
});

test('a repeated approval after expiry takes one free seat', async ({server}) => {
  const {createOpenPayment, resolvePayment} = await publishEvent(server);
  const {payment, getBooking} = await createOpenPayment();
  await server.advanceClock(HOLD_MS);
  await Promise.all([
    resolvePayment(payment.id, 'approved'),
    resolvePayment(payment.id, 'approved'),
  ]);
  expect(await getBooking()).toMatchObject({status: 'paid', event: {seatsTaken: 1}});
});

test('an approval that races the expiry leaves one paid seat', async ({server}) => {
  const {createOpenPayment, resolvePayment} = await publishEvent(server);
  const {payment, getBooking} = await createOpenPayment();
  await Promise.all([resolvePayment(payment.id, 'approved'), server.advanceClock(HOLD_MS)]);
  expect(await getBooking()).toMatchObject({status: 'paid', event: {seatsTaken: 1}});
});

test('an approval after expiry is a refund due when the event is full', async ({server}) => {
  const scenario = await publishEvent(server, {seatsTotal: 2});
  const {payment, getBooking} = await scenario.createOpenPayment();
  await server.advanceClock(HOLD_MS);
  await scenario.createPendingBooking();
  await scenario.createPendingBooking();
  await scenario.resolvePayment(payment.id, 'approved');
  expect(await getBooking()).toMatchObject({status: 'expired', event: {seatsTaken: 2}});
  expect((await scenario.getInbox()).refundsDue).toMatchObject([{id: payment.id, amount: 2550}]);
});

test("an approval after expiry takes over the player's newer pending seat", async ({server}) => {
  const {params, createOpenPayment, resolvePayment} = await publishEvent(server);
  const {player, payment, getBooking} = await createOpenPayment();
  await server.advanceClock(HOLD_MS);
  await player.call(bookingRoutes.reserve, {params});
  await resolvePayment(payment.id, 'approved');
  expect(await getBooking()).toMatchObject({status: 'paid', event: {seatsTaken: 1}});
});

test('an approval after the player cancelled is a refund due', async ({server}) => {
  const {createOpenPayment, resolvePayment} = await publishEvent(server);
  const {player, bookingId, payment} = await createOpenPayment();
  await player.call(bookingRoutes.cancel, {params: {bookingId}});
  expect(await resolvePayment(payment.id, 'approved')).toMatchObject({
    status: 'refund_due',
    holdsSeat: false,
  });
});

test('a revoked booking is a refund due until it is marked refunded', async ({server}) => {
  const {manager, createPaidBooking, getInbox} = await publishEvent(server);
  const {bookingId, payment, getBooking} = await createPaidBooking();
  await manager.call(bookingRoutes.revoke, {params: {bookingId}});
  expect((await getInbox()).refundsDue).toMatchObject([{id: payment.id}]);
  await manager.call(paymentRoutes.markRefunded, {params: {paymentId: payment.id}});
  expect((await getInbox()).refundsDue).toEqual([]);
  expect(await getBooking()).toMatchObject({
    status: 'cancelled',
    payment: {status: 'refunded'},
    event: {seatsTaken: 0},
  });
});

test('the payment of a booking that holds a seat cannot be marked refunded', async ({server}) => {
  const {manager, createPaidBooking} = await publishEvent(server);
  const {payment} = await createPaidBooking();
  await expect(
    manager.call(paymentRoutes.markRefunded, {params: {paymentId: payment.id}}),
  ).rejects.toMatchObject({code: 'refund_not_due'});
});

test('cancelling an event cancels its bookings and lists the paid ones as refunds', async ({
  server,
}) => {
  const {manager, params, ...scenario} = await publishEvent(server);
  const paid = await scenario.createPaidBooking();
  const pending = await scenario.createPendingBooking();
  await manager.call(eventEditorRoutes.cancel, {params});
  for (const {player, getBooking} of [paid, pending]) {
    expect(await getBooking()).toMatchObject({status: 'cancelled', event: {status: 'cancelled'}});
    expect(await fetchNotificationPayloads(player, 'event_cancelled')).toHaveLength(1);
  }
  expect((await scenario.getInbox()).refundsDue).toMatchObject([{id: paid.payment.id}]);
});
