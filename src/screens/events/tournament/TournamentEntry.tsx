import {UNSTARTED_STATUSES, type EventDetail} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {QueryState} from '../../../components/QueryState';
import {SkeletonList} from '../../../components/Skeleton';
import {useTournament, useTournamentPolling} from '../../../hooks/useTournaments';
import {FinishCard} from './FinishCard';
import {RegisterAction} from './RegisterAction';
import {RegisteredCard} from './RegisteredCard';
import {TournamentProgress} from './TournamentProgress';
import {TournamentTabs} from './TournamentTabs';

/** An online tournament or sit & go, from registration to its results. */
export function TournamentEntry({event}: {event: EventDetail}) {
  const {t} = useTranslation('tournaments');
  const tournamentQuery = useTournament(event.id);
  const isUnstarted = UNSTARTED_STATUSES.includes(event.status);
  const isRunning = event.status === 'running';
  useTournamentPolling(event.id, isUnstarted || isRunning);

  if (event.status === 'cancelled') {
    return <Banner message={t('cancelled')} />;
  }
  return (
    <QueryState query={tournamentQuery} skeleton={<SkeletonList rowCount={2} />}>
      {tournament => (
        <>
          {isUnstarted && !tournament.myEntry && <RegisterAction event={event} />}
          {isUnstarted && tournament.myEntry && <RegisteredCard event={event} />}
          <FinishCard entry={tournament.myEntry} />
          {isRunning && <TournamentProgress tournament={tournament} />}
          <TournamentTabs tournament={tournament} />
        </>
      )}
    </QueryState>
  );
}
