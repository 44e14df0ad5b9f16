import type {EventDetail} from '@feltside/contract';
import {TournamentEntry} from '../tournament/TournamentEntry';
import {CashTableEntry} from './CashTableEntry';
import {LiveEventEntry} from './LiveEventEntry';

/** How the user takes part, which depends on the kind of event. */
export function EventEntry({event}: {event: EventDetail}) {
  if (event.mode === 'live') {
    return <LiveEventEntry event={event} />;
  }

  if (event.type === 'cash') {
    return <CashTableEntry event={event} />;
  }

  return <TournamentEntry event={event} />;
}
