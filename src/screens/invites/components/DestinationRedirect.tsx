import type {InviteDestination} from '@feltside/contract';
import {useFocusEffect} from '@react-navigation/native';
import {useCallback} from 'react';
import {useInviteNavigation} from '../hooks/useInviteNavigation';
import {InviteLayout, InviteSkeleton} from './InviteLayout';

interface DestinationRedirectProps {
  destination: InviteDestination;
  clubId: string;
}

/** Waits for focus, so that an approval never takes a player away from another table. */
export function DestinationRedirect({destination, clubId}: DestinationRedirectProps) {
  const {openDestination} = useInviteNavigation();
  useFocusEffect(
    useCallback(() => openDestination(destination, clubId), [openDestination, destination, clubId]),
  );
  return (
    <InviteLayout>
      <InviteSkeleton />
    </InviteLayout>
  );
}
