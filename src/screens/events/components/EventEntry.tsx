import type {EventDetail} from '@feltside/contract';
import {CashTableEntry} from './CashTableEntry';

/** How the user takes part, which depends on the kind of event. */
export function EventEntry({event}: {event: EventDetail}) {
  // Live events: Reserve, Pay and the user's booking.
  if (event.mode === 'live') {
    return null;
  }

  if (event.type === 'cash') {
    return <CashTableEntry event={event} />;
  }

  // Online tournaments and sit & gos: Register, entrants, levels and prizes.
  return null;
}
