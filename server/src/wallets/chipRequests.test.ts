import {walletRoutes} from '@feltside/contract';
import {expect} from 'vitest';
import {connectSocket, waitForEvent} from '../../../test/support/connectSocket';
import {test} from '../../../test/support/serverTest';

async function createOpenRequest(server) {
  const club = await server.createClub();
  const member = await server.createMember(club);
  const requestChips = () =>
    member.call(walletRoutes.requestChips, {params: {clubId: club.id}, body: {amount: 500}});
  const {id: chipRequestId} = await requestChips();
  return {
    club,
    member,
    requestChips,
    resolveRequest: (user, decision) =>
      user.call(walletRoutes.resolveChipRequest, {
        params: {clubId: club.id, chipRequestId},
        body: {decision},
      }),
  };
}

test('a member has one open request at a club', async ({server}) => {
  const {requestChips} = await createOpenRequest(server);
  await expect(requestChips()).rejects.toMatchObject({code: 'chip_request_open'});
});

test('two managers approving one request credit it once', async ({server}) => {
  const {club, member, resolveRequest} = await createOpenRequest(server);
  const secondManager = await server.createMember(club, {role: 'manager'});
  await Promise.all([
    resolveRequest(club.manager, 'approved'),
    resolveRequest(secondManager, 'approved'),
  ]);
  expect(await member.call(walletRoutes.list)).toMatchObject([
    {balance: 500, latestChipRequest: {status: 'approved'}},
  ]);
});

test('a rejected request cannot be approved', async ({server}) => {
  const {club, resolveRequest} = await createOpenRequest(server);
  await resolveRequest(club.manager, 'rejected');
  await expect(resolveRequest(club.manager, 'approved')).rejects.toMatchObject({
    code: 'request_already_resolved',
  });
});

test('a player cannot approve a request', async ({server}) => {
  const {member, resolveRequest} = await createOpenRequest(server);
  await expect(resolveRequest(member, 'approved')).rejects.toMatchObject({
    code: 'manager_required',
  });
});

test('an approval notifies the member', async ({server}) => {
  const {club, member, resolveRequest} = await createOpenRequest(server);
  const notification = waitForEvent(
    await connectSocket(server.url, member.token),
    'notification:created',
  );
  await resolveRequest(club.manager, 'approved');
  expect(await notification).toMatchObject({
    payload: {type: 'chips_approved', link: `/wallets/${club.id}`},
  });
});
