import {randomUUID} from 'node:crypto';
import {PAGE_SIZE, walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {connectSocket, waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';
import {runTransaction} from '../context';
import {moveChips} from './ledger';
import {ledgerEntries, wallets} from './schema';

async function createWallet(server, chips) {
  const club = await server.createClub();
  const member = await server.createMember(club, {chips});
  return {
    member,
    move: movement =>
      runTransaction(server.context, transaction =>
        moveChips(transaction, {clubId: club.id, userId: member.id, ...movement}),
      ),
    getBalance: async () => (await member.call(walletRoutes.list))[0].balance,
    listEntries: cursor =>
      member.call(walletRoutes.listEntries, {params: {clubId: club.id}, query: {cursor}}),
  };
}

test('an entry records the signed amount and the balance after it', async ({server}) => {
  const wallet = await createWallet(server, 1000);
  await wallet.move({kind: 'buyin', amount: 400});
  expect((await wallet.listEntries()).items).toMatchObject([
    {kind: 'buyin', amount: -400, balanceAfter: 600},
    {kind: 'credit', amount: 1000, balanceAfter: 1000},
  ]);
});

test('parallel debits cannot overdraw a wallet', async ({server}) => {
  const wallet = await createWallet(server, 1000);
  await Promise.allSettled(
    Array.from({length: 10}, () => wallet.move({kind: 'debit', amount: 300})),
  );
  expect(await wallet.getBalance()).toBe(100);
});

test('a repeated requestId moves chips once', async ({server}) => {
  const wallet = await createWallet(server, 0);
  const movement = {kind: 'credit', amount: 250, requestId: randomUUID()};
  await Promise.all([wallet.move(movement), wallet.move(movement)]);
  expect(await wallet.getBalance()).toBe(250);
});

test('a requestId cannot be reused for another amount', async ({server}) => {
  const wallet = await createWallet(server, 0);
  const requestId = randomUUID();
  await wallet.move({kind: 'credit', amount: 250, requestId});
  await expect(wallet.move({kind: 'credit', amount: 900, requestId})).rejects.toMatchObject({
    code: 'request_id_reused',
  });
});

test('the database refuses a negative balance', async ({server}) => {
  await createWallet(server, 10);
  await expect(server.context.database.update(wallets).set({balance: -1})).rejects.toMatchObject({
    cause: {constraint: 'wallets_balance_not_negative'},
  });
});

test('the database refuses to change or delete an entry', async ({server}) => {
  await createWallet(server, 10);
  const {database} = server.context;
  const expectedError = {cause: {message: expect.stringContaining('append-only')}};
  await expect(database.update(ledgerEntries).set({amount: 1})).rejects.toMatchObject(
    expectedError,
  );
  await expect(database.delete(ledgerEntries)).rejects.toMatchObject(expectedError);
});

test('the second page continues after the first', async ({server}) => {
  const wallet = await createWallet(server, 0);
  for (let amount = 1; amount <= PAGE_SIZE + 2; amount++) {
    await wallet.move({kind: 'credit', amount});
  }
  const {nextCursor} = await wallet.listEntries();
  expect(await wallet.listEntries(nextCursor)).toMatchObject({
    items: [{amount: 2}, {amount: 1}],
    nextCursor: null,
  });
});

test("a movement is announced on the owner's socket", async ({server}) => {
  const wallet = await createWallet(server, 0);
  const change = waitForEvent(
    await connectSocket(server.url, wallet.member.token),
    'resource:changed',
  );
  await wallet.move({kind: 'credit', amount: 5});
  expect(await change).toBe('wallets');
});
