import type {EventDetail} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import Setting2 from 'iconsax-react-nativejs/dist/esm/Setting2';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/Button';

/** Renders nothing unless the user manages the event's club. */
export function ManageEventButton({event}: {event: EventDetail}) {
  const {t} = useTranslation('console');
  const navigation = useNavigation();
  if (event.membership?.status !== 'active' || event.membership.role !== 'manager') {
    return null;
  }

  function openConsole() {
    if (event.mode === 'online' && event.type === 'cash') {
      navigation.navigate('ClubTables', {clubId: event.club.id});
    } else {
      navigation.navigate('ManagedEvent', {eventId: event.id}, {pop: true});
    }
  }

  return (
    <Button
      label={t('events.manageTitle')}
      icon={Setting2}
      variant="outline"
      onPress={openConsole}
    />
  );
}
