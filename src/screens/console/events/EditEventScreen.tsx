import type {EventDetail} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {QueryState} from '../../../components/QueryState';
import {Screen} from '../../../components/Screen';
import {useEvent} from '../../../hooks/useEvents';
import {useManagedClub} from '../../../hooks/useManagedClub';
import type {ScreenProps} from '../../../types/navigation';
import {EventForm} from './EventForm';
import {createCopyValues, createEditValues} from './eventFormValues';

function PrefilledForm({event, isCopy}: {event: EventDetail; isCopy: boolean}) {
  const clubQuery = useManagedClub(event.club.id);
  return (
    <QueryState query={clubQuery}>
      {club =>
        isCopy ? (
          <EventForm club={club} initialValues={createCopyValues(event, club.profile.currency)} />
        ) : (
          <EventForm club={club} initialValues={createEditValues(event)} savedEvent={event} />
        )
      }
    </QueryState>
  );
}

/** Edits an event, or a new copy of it. */
export function EditEventScreen({route}: ScreenProps<'EditEvent' | 'DuplicateEvent'>) {
  const {t} = useTranslation('console');
  const eventQuery = useEvent(route.params.eventId);
  const isCopy = route.name === 'DuplicateEvent';
  return (
    <Screen
      title={t(isCopy ? 'editor.newTitle' : 'editor.editTitle')}
      subtitle={eventQuery.data?.club.name}>
      <QueryState query={eventQuery}>
        {event => <PrefilledForm event={event} isCopy={isCopy} />}
      </QueryState>
    </Screen>
  );
}
