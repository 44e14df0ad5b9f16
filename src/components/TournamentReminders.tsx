import {APP_PATHS, buildPath, type EventSummary} from '@feltside/contract';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useRegistrations} from '../hooks/useTournaments';
import {usePlatform} from '../platform/PlatformContext';
import type {PushService} from '../platform/types';
import {useSessionStore} from '../store/session';
import {useTablesStore} from '../store/tables';

const REMINDER_MINUTES = 5;

function Reminder({push, event: {id, name, startAt}}: {push: PushService; event: EventSummary}) {
  const {t} = useTranslation('tournaments');
  const clockOffsetMs = useTablesStore(state => state.clockOffsetMs);
  const at = Date.parse(startAt) - REMINDER_MINUTES * 60_000 - clockOffsetMs;
  const body = t('reminder', {minutes: REMINDER_MINUTES});

  useEffect(() => {
    const link = buildPath(APP_PATHS.event, {eventId: id});
    const notice = {id: `reminder-${id}`, title: name, body, link, at};
    return at > Date.now() ? push.showLocal(notice) : undefined;
  }, [push, id, name, body, at]);
  return null;
}

function RegistrationReminders({push}: {push: PushService}) {
  const registrations = useRegistrations('upcoming').data ?? [];
  return registrations
    .filter(({event}) => event.type === 'tournament')
    .map(({event}) => <Reminder key={event.id} push={push} event={event} />);
}

/** Keeps a notice scheduled ahead of each tournament that the user is registered for. */
export function TournamentReminders() {
  const {push} = usePlatform();
  const hasProfile = useSessionStore(state => Boolean(state.user?.profile));
  return push && hasProfile ? <RegistrationReminders push={push} /> : null;
}
