import type {EventSummary, MapClub} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import ArrowRight2 from 'iconsax-react-nativejs/dist/esm/ArrowRight2';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon} from '../../../components/Icon';
import {Skeleton} from '../../../components/Skeleton';
import {Text} from '../../../components/Text';
import {Touchable} from '../../../components/Touchable';
import {useClub} from '../../../hooks/useClub';
import {useEventLabels} from '../../../hooks/useEventLabels';
import {useClubSchedule} from '../../../hooks/useEvents';

const PANEL_CLASSES =
  'min-h-[62px] flex-row items-center gap-2 rounded-field bg-ground px-4 py-2.5';

function EventLink({event}: {event: EventSummary}) {
  const navigation = useNavigation();
  const labels = useEventLabels(event);
  return (
    <Touchable
      onPress={() => navigation.navigate('Event', {eventId: event.id})}
      className={PANEL_CLASSES}>
      <View className="flex-1">
        <Text weight="semibold" numberOfLines={1}>
          {event.name}
        </Text>
        <Text variant="caption" color="soft">
          {event.status === 'running' ? labels.status : labels.start} · {labels.mode} ·{' '}
          {labels.seats}
        </Text>
      </View>
      <Icon icon={ArrowRight2} color="soft" size={16} />
    </Touchable>
  );
}

export function NextEvent({club}: {club: MapClub}) {
  const {t} = useTranslation('clubs');
  const scheduleQuery = useClubSchedule(club.id);
  const clubQuery = useClub(club.id);
  const events = scheduleQuery.data;
  const event = events?.find(({status}) => status !== 'running') ?? events?.[0];
  if (event) {
    return <EventLink event={event} />;
  }
  if (scheduleQuery.isLoading || clubQuery.isLoading) {
    return <Skeleton className="h-[62px] rounded-field" />;
  }
  const isLocked = club.isPrivate && clubQuery.data?.membership?.status !== 'active';
  const emptyMessage = t(events ? 'schedule.empty' : 'schedule.unavailable');
  return (
    <View className={PANEL_CLASSES}>
      <Text variant="detail" color="soft" className="flex-1">
        {isLocked ? t('membersOnly') : emptyMessage}
      </Text>
    </View>
  );
}
