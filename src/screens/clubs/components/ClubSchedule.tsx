import {useTranslation} from 'react-i18next';
import {EventCard} from '../../../components/EventCard';
import {Section} from '../../../components/Section';
import {useClubSchedule} from '../../../hooks/useEvents';
import {ExpandableList} from './ExpandableList';

export function ClubSchedule({clubId}: {clubId: string}) {
  const {t} = useTranslation('clubs');
  return (
    <Section title={t('schedule.title')}>
      <ExpandableList
        query={useClubSchedule(clubId)}
        renderItem={event => <EventCard key={event.id} event={event} />}
        emptyMessage={t('schedule.empty')}
      />
    </Section>
  );
}
