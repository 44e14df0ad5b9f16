import type {InviteDestination} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import type {ScreenProps} from '../../../types/navigation';

/** The ways out of the invite screen. Each removes it from the stack, so Back cannot reopen it. */
export function useInviteNavigation() {
  const navigation = useNavigation<ScreenProps<'Invite'>['navigation']>();
  return useMemo(() => {
    // popTo returns to the stack's table screen, or else replaces the current screen.
    function openTable(tableId: string) {
      navigation.popTo('Table', {tableId});
    }

    function openClub(clubId: string) {
      navigation.replace('Club', {clubId});
    }

    function openDestination(destination: InviteDestination, clubId: string) {
      switch (destination.type) {
        case 'table':
          return openTable(destination.table.id);
        case 'event':
          return navigation.replace('Event', {eventId: destination.event.id});
        case 'club':
          return openClub(clubId);
      }
    }

    function openDiscover() {
      navigation.popTo('Tabs', {screen: 'Discover'});
    }

    return {goBack: navigation.goBack, openTable, openClub, openDestination, openDiscover};
  }, [navigation]);
}
