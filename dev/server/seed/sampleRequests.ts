import type {TransactionContext} from '../../../server/src/context';
import {findOrCreateInviteLink} from '../../../server/src/invites/inviteLinks';
import {joinClub} from '../../../server/src/joining/joinClub';
import {createChipRequest} from '../../../server/src/wallets/chipRequests';
import {seedMember, seedUser} from './factories';
import type {HomeClubs} from './homeClubs';

/** A join request and a chip request in the private club's inbox. */
export async function seedSampleRequests(
  transaction: TransactionContext,
  {player, privateClub: {id: clubId}}: HomeClubs,
): Promise<void> {
  const invite = await findOrCreateInviteLink(transaction, player.id, {type: 'club', id: clubId});
  const guest = await seedUser(transaction, {
    email: 'invited.guest@feltside.test',
    displayName: 'Valentina',
  });
  await joinClub(transaction, {clubId, userId: guest.id, inviteCode: invite.code});

  const member = await seedUser(transaction, {
    email: 'short.stack@feltside.test',
    displayName: 'Rafael',
  });
  await seedMember(transaction, clubId, member.id, {chips: 120});
  await createChipRequest(transaction, {clubId, userId: member.id, amount: 2000});
}
