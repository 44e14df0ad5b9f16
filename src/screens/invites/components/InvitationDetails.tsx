import type {EventSummary, Invitation, TableSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {useEventLabels} from '../../../hooks/useEventLabels';
import {useLanguage} from '../../../hooks/useLanguage';
import {useCountryNames} from '../../../hooks/useLocaleOptions';
import {formatRating} from '../../../utils/ratings';
import {formatStakes} from '../../../utils/stakes';

function TableRows({table}: {table: TableSummary}) {
  const {t} = useTranslation('invites');
  return (
    <>
      <DetailRow label={t('details.table')} value={table.name} />
      <DetailRow label={t('details.game')} value={formatStakes(table)} />
      <DetailRow label={t('details.players')} value={`${table.seatsTaken} / ${table.maxSeats}`} />
    </>
  );
}

function EventRows({event}: {event: EventSummary}) {
  const {t} = useTranslation('invites');
  const labels = useEventLabels(event);
  return (
    <>
      <DetailRow label={labels.type} value={event.name} />
      <DetailRow label={t('details.start')} value={labels.start} />
      <DetailRow label={t('details.buyIn')} value={labels.buyIn} />
    </>
  );
}

function ClubRows({club}: {club: Invitation['club']}) {
  const {t} = useTranslation('invites');
  const language = useLanguage();
  const countryName = useCountryNames()?.[club.country];
  return (
    <>
      <DetailRow label={t('details.club')} value={club.name} />
      <DetailRow label={t('details.country')} value={countryName ?? ''} />
      {club.ratingAverage !== null && (
        <DetailRow
          label={t('details.rating')}
          value={`★ ${formatRating(club.ratingAverage, language)} (${club.ratingCount})`}
        />
      )}
    </>
  );
}

/** The table or event where the user may see it, and otherwise the club. */
export function InvitationDetails({invitation: {club, destination}}: {invitation: Invitation}) {
  return (
    <Card padding="rows">
      {destination?.type === 'table' && <TableRows table={destination.table} />}
      {destination?.type === 'event' && <EventRows event={destination.event} />}
      {(!destination || destination.type === 'club') && <ClubRows club={club} />}
    </Card>
  );
}
