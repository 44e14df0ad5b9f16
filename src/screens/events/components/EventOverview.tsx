import type {EventDetail, EventStatus} from '@feltside/contract';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, type BadgeTone} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {ClubLogo} from '../../../components/ClubLogo';
import {KeyFigure} from '../../../components/KeyFigure';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {useEventLabels} from '../../../hooks/useEventLabels';
import {BlindsFigure} from './BlindsFigure';

const STATUS_TONES: Record<EventStatus, BadgeTone> = {
  scheduled: 'neutral',
  registering: 'violet',
  running: 'success',
  finished: 'neutral',
  cancelled: 'danger',
};

export function EventOverview({event}: {event: EventDetail}) {
  const {t} = useTranslation('events');
  const navigation = useNavigation();
  const labels = useEventLabels(event);
  const isLive = event.mode === 'live';
  const isOnlineCash = !isLive && event.type === 'cash';
  return (
    <Card padding="rows">
      <View className="gap-3 pb-1 pt-3">
        <Badge label={labels.status} tone={STATUS_TONES[event.status]} className="self-start" />
        <Text role="heading" variant="title">
          {event.name}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {isOnlineCash ? (
            <BlindsFigure event={event} />
          ) : (
            <KeyFigure label={t(isLive ? 'startClubTime' : 'start')} value={labels.start} />
          )}
          <KeyFigure label={t(isOnlineCash ? 'minimumBuyIn' : 'buyIn')} value={labels.buyIn} />
        </View>
      </View>
      <ListRow
        leading={<ClubLogo logoUrl={event.club.logoUrl} size={44} />}
        title={event.club.name}
        subtitle={(isLive && event.clubAddress) || undefined}
        onPress={() => navigation.navigate('Club', {clubId: event.club.id})}
      />
    </Card>
  );
}
