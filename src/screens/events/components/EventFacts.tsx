import {hasEventEnded, type EventDetail} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {DetailRow} from '../../../components/DetailRow';
import {Section} from '../../../components/Section';
import {useEventLabels} from '../../../hooks/useEventLabels';
import {useLanguage} from '../../../hooks/useLanguage';
import {formatChips} from '../../../utils/chips';
import {getCurrencyName} from '../../../utils/currencies';

export function EventFacts({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const language = useLanguage();
  const labels = useEventLabels(event);
  return (
    <Section title={t('details')}>
      <Card padding="rows">
        <DetailRow label={t('type')} value={labels.type} />
        <DetailRow label={t('game')} value={labels.game} />
        <DetailRow label={t('mode')} value={labels.mode} />
        {!hasEventEnded(event) && <DetailRow label={t('seats')} value={labels.seats} />}
        {event.currency !== null && (
          <DetailRow label={t('currency')} value={getCurrencyName(event.currency, language)} />
        )}
        {event.startingStack !== null && (
          <DetailRow label={t('startingStack')} value={formatChips(event.startingStack)} />
        )}
        {event.blindMinutes !== null && (
          <DetailRow label={t('levelLength')} value={t('minutes', {minutes: event.blindMinutes})} />
        )}
      </Card>
    </Section>
  );
}
