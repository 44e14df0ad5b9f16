import type {EventSummary} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {KeyFigure} from '../../../components/KeyFigure';
import {useOpenTables} from '../../../hooks/useOpenTables';
import {formatBlinds} from '../../../utils/stakes';

/** The blinds of an online cash event, while its table is open. */
export function BlindsFigure({event}: {event: EventSummary}) {
  const {t} = useTranslation('events');
  const table = useOpenTables(event.club.id).data?.find(({eventId}) => eventId === event.id);
  return table && <KeyFigure label={t('blinds')} value={formatBlinds(table)} />;
}
