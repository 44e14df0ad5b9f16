import type {UserNotification} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge} from '../../../components/Badge';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/Icon';
import {Text} from '../../../components/Text';
import {openLink} from '../../../store/links';
import {formatDateTime} from '../../../utils/dates';
import {formatNotification} from '../../../utils/notifications';
import {getNotificationIcon} from '../getNotificationIcon';

interface NotificationCardProps {
  notification: UserNotification;
  isNew: boolean;
}

export function NotificationCard({notification, isNew}: NotificationCardProps) {
  const {t} = useTranslation('notifications');
  const {payload, createdAt} = notification;
  const {title, body} = formatNotification(payload);
  return (
    <Card onPress={() => openLink(payload.link)} className="flex-row gap-3">
      <View
        className={`h-11 w-11 items-center justify-center rounded-full ${isNew ? 'bg-violet/15' : 'bg-tonal'}`}>
        <Icon
          icon={getNotificationIcon(notification)}
          color={isNew ? 'link' : 'soft'}
          bold={isNew}
        />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text weight="semibold" className="flex-1">
            {title}
          </Text>
          {isNew && <Badge label={t('new')} tone="violet" />}
        </View>
        <Text variant="label" weight="regular">
          {body}
        </Text>
        <Text variant="caption" weight="regular" color="soft">
          {formatDateTime(createdAt)}
        </Text>
      </View>
    </Card>
  );
}
