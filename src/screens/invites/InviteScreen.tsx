import type {Invitation} from '@feltside/contract';
import {QueryState} from '../../components/QueryState';
import {useInvitation} from '../../hooks/useInvites';
import {getInviteFailure} from '../../services/invites';
import type {ScreenProps} from '../../types/navigation';
import {DestinationRedirect} from './components/DestinationRedirect';
import {FailedInvite} from './components/FailedInvite';
import {InviteLayout, InviteSkeleton} from './components/InviteLayout';
import {JoinPrompt} from './components/JoinPrompt';
import {PendingJoinRequest, RejectedJoinRequest} from './components/JoinRequestStatus';
import {UnavailableDestination} from './components/UnavailableDestination';

function InvitationStep({code, invitation}: {code: string; invitation: Invitation}) {
  const {club, destination, membershipStatus} = invitation;
  const isMember = membershipStatus === 'active';
  // Only a member can watch a full table or wait for a seat, so anyone else joins first.
  const mustJoinFirst = !isMember && destination?.availability === 'table_full';
  if (destination && destination.availability !== 'open' && !mustJoinFirst) {
    return (
      <UnavailableDestination
        reason={destination.availability}
        destination={destination}
        club={club}
      />
    );
  }
  if (destination && isMember) {
    return <DestinationRedirect destination={destination} clubId={club.id} />;
  }
  if (membershipStatus === 'requested') {
    return <PendingJoinRequest invitation={invitation} />;
  }
  if (membershipStatus === 'rejected') {
    return <RejectedJoinRequest code={code} club={club} />;
  }
  return <JoinPrompt code={code} invitation={invitation} />;
}

export function InviteScreen({route}: ScreenProps<'Invite'>) {
  const {code} = route.params;
  const query = useInvitation(code);
  const failure = getInviteFailure(query.error);
  if (failure) {
    return <FailedInvite failure={failure} />;
  }
  if (query.data) {
    return <InvitationStep code={code} invitation={query.data} />;
  }
  return (
    <InviteLayout>
      <QueryState query={query} skeleton={<InviteSkeleton />}>
        {() => null}
      </QueryState>
    </InviteLayout>
  );
}
