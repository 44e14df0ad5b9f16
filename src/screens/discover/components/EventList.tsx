import CalendarSearch from 'iconsax-react-nativejs/dist/esm/CalendarSearch';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {EventCard} from '../../../components/EventCard';
import {PagedList} from '../../../components/PagedList';
import {Section} from '../../../components/Section';
import {useEvents} from '../../../hooks/useEvents';
import {groupEventsByDay} from '../groupEventsByDay';
import {useEventFilters} from '../hooks/useEventFilters';

export function EventList() {
  const {t} = useTranslation('discover');
  const {filters, areDefault, updateFilters, resetFilters} = useEventFilters();
  const eventsQuery = useEvents(filters);
  const rows = useMemo(
    () => eventsQuery.data && groupEventsByDay(eventsQuery.data, t('events.now')),
    [eventsQuery.data, t],
  );
  return (
    <PagedList
      // New filters start at the top of the list.
      key={JSON.stringify(filters)}
      query={eventsQuery}
      items={rows}
      getItemType={row => typeof row}
      keyExtractor={row => (typeof row === 'string' ? row : row.id)}
      renderItem={row =>
        typeof row === 'string' ? <Section title={row} /> : <EventCard event={row} />
      }
      empty={
        <EmptyState
          icon={CalendarSearch}
          title={t('events.noMatches')}
          message={t(areDefault ? 'events.noneInCountry' : 'events.noMatchesHint')}
          action={
            areDefault
              ? {
                  label: t('filters.allCountries'),
                  onPress: () => updateFilters({country: undefined}),
                }
              : {label: t('reset'), onPress: resetFilters}
          }
        />
      }
    />
  );
}
