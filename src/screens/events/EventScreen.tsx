import Export from 'iconsax-react-nativejs/dist/esm/Export';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {IconButton} from '../../components/IconButton';
import {InviteSheet} from '../../components/InviteSheet';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useEvent} from '../../hooks/useEvents';
import type {ScreenProps} from '../../types/navigation';
import {EventDays} from './components/EventDays';
import {EventEntry} from './components/EventEntry';
import {EventFacts} from './components/EventFacts';
import {EventOverview} from './components/EventOverview';
import {ManageEventButton} from './components/ManageEventButton';

export function EventScreen({route}: ScreenProps<'Event'>) {
  const {t} = useTranslation('events');
  const {eventId} = route.params;
  const eventQuery = useEvent(eventId);
  const [isSharing, setIsSharing] = useState(false);
  return (
    <Screen
      title={t('title')}
      actions={
        eventQuery.data && (
          <IconButton
            icon={Export}
            label={t('share')}
            requiresConnection
            onPress={() => setIsSharing(true)}
          />
        )
      }>
      <QueryState query={eventQuery}>
        {event => (
          <>
            <EventOverview event={event} />
            <ManageEventButton event={event} />
            <EventEntry event={event} />
            <EventDays days={event.days} />
            <EventFacts event={event} />
          </>
        )}
      </QueryState>
      <InviteSheet
        target={{type: 'event', id: eventId}}
        visible={isSharing}
        onClose={() => setIsSharing(false)}
      />
    </Screen>
  );
}
