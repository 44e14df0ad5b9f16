import type {EventSummary} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {useEventLabels} from '../hooks/useEventLabels';
import {Badge} from './Badge';
import {Card} from './Card';
import {ClubLogo} from './ClubLogo';
import {Text} from './Text';

interface EventCardProps {
  event: EventSummary;
  /** Replaces the number of seats left, such as with the status of a booking. */
  status?: ReactNode;
  /** Replaces opening the event's page. */
  onPress?: () => void;
}

export function EventCard({event, status, onPress}: EventCardProps) {
  const navigation = useNavigation();
  const labels = useEventLabels(event);
  const isRunning = event.status === 'running';
  const openEvent = () => navigation.navigate('Event', {eventId: event.id});
  return (
    <Card onPress={onPress ?? openEvent} className="gap-3">
      <View className="flex-row items-center gap-3">
        <ClubLogo logoUrl={event.club.logoUrl} size={52} />
        <View className="flex-1">
          <View className="-mt-1 flex-row items-center gap-2">
            <Text
              variant="caption"
              weight="semibold"
              color={isRunning ? 'success' : 'link'}
              className="flex-1">
              {isRunning ? labels.status : labels.start}
            </Text>
            <Badge label={labels.mode} tone={event.mode === 'online' ? 'violet' : 'neutral'} />
          </View>
          <Text variant="subheading" numberOfLines={2}>
            {event.name}
          </Text>
          <Text variant="detail" color="soft" numberOfLines={1}>
            {event.club.name}
          </Text>
        </View>
      </View>
      <View className="flex-row items-center gap-3 border-t border-line pt-3">
        <View className="flex-1 items-start">
          <Text variant="detail" weight="medium">
            {labels.type} · {labels.game}
          </Text>
          {status ?? (
            <Text variant="caption" color={event.seatsTaken < event.seatsTotal ? 'soft' : 'danger'}>
              {labels.seats}
            </Text>
          )}
        </View>
        <Text weight="bold">{labels.buyIn}</Text>
      </View>
    </Card>
  );
}
