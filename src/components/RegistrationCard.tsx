import type {Registration} from '@feltside/contract';
import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import {formatSignedChips} from '../utils/chips';
import {formatPlace} from '../utils/places';
import {Badge, type BadgeTone} from './Badge';
import {EventCard} from './EventCard';

function getStatusBadge(
  {event, table, place, prize}: Registration,
  t: TFunction<'tournaments'>,
): {label: string; tone: BadgeTone} {
  if (event.status === 'cancelled') {
    return {label: t('statuses.cancelled'), tone: 'neutral'};
  }
  if (place !== null) {
    const label = t('statuses.placed', {place: formatPlace(place)});
    return prize > 0
      ? {label: `${label} · ${formatSignedChips(prize)}`, tone: 'success'}
      : {label, tone: 'neutral'};
  }
  return table
    ? {label: t('table', {number: table.number}), tone: 'accent'}
    : {label: t('statuses.registered'), tone: 'success'};
}

export function RegistrationCard({registration}: {registration: Registration}) {
  const {t} = useTranslation('tournaments');
  return (
    <EventCard
      event={registration.event}
      status={<Badge {...getStatusBadge(registration, t)} className="mt-1" />}
    />
  );
}
