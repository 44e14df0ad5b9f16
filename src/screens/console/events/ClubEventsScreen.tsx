import type {BookingPeriod} from '@feltside/contract';
import Add from 'iconsax-react-nativejs/dist/esm/Add';
import Calendar from 'iconsax-react-nativejs/dist/esm/Calendar';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/EmptyState';
import {IconButton} from '../../../components/IconButton';
import {PagedList} from '../../../components/PagedList';
import {PeriodControl} from '../../../components/PeriodControl';
import {Screen} from '../../../components/Screen';
import {useClubEvents} from '../../../hooks/useEventManagement';
import {useManagedClub} from '../../../hooks/useManagedClub';
import type {ScreenProps} from '../../../types/navigation';
import {ManagedEventCard} from './ManagedEventCard';

export function ClubEventsScreen({route, navigation}: ScreenProps<'ClubEvents'>) {
  const {t} = useTranslation('console');
  const {clubId} = route.params;
  const club = useManagedClub(clubId).data;
  const [period, setPeriod] = useState<BookingPeriod>('upcoming');
  const eventsQuery = useClubEvents(clubId, period);
  const createAction = {
    label: t('editor.newTitle'),
    onPress: () => navigation.navigate('NewEvent', {clubId}),
  };
  return (
    <Screen
      title={t('events.title')}
      subtitle={club?.name}
      scroll={false}
      actions={club && <IconButton {...createAction} icon={Add} variant="filled" />}
      headerContent={<PeriodControl value={period} onChange={setPeriod} />}>
      <PagedList
        key={period}
        query={eventsQuery}
        items={eventsQuery.data}
        keyExtractor={event => event.id}
        renderItem={event => (
          <ManagedEventCard
            event={event}
            onPress={() => navigation.navigate('ManagedEvent', {eventId: event.id})}
          />
        )}
        empty={
          <EmptyState
            icon={Calendar}
            title={t(`events.empty.${period}`)}
            message={t('events.emptyMessage')}
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
