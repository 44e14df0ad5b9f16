import {useTranslation} from 'react-i18next';
import {QueryState} from '../../components/QueryState';
import {Screen} from '../../components/Screen';
import {useEvent} from '../../hooks/useEvents';
import type {ScreenProps} from '../../types/navigation';
import {EventDays} from './components/EventDays';
import {EventEntry} from './components/EventEntry';
import {EventFacts} from './components/EventFacts';
import {EventOverview} from './components/EventOverview';

export function EventScreen({route}: ScreenProps<'Event'>) {
  const {t} = useTranslation('events');
  const eventQuery = useEvent(route.params.eventId);
  return (
    <Screen title={t('title')}>
      <QueryState query={eventQuery}>
        {event => (
          <>
            <EventOverview event={event} />
            <EventEntry event={event} />
            <EventDays days={event.days} />
            <EventFacts event={event} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
