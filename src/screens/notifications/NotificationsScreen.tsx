import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {PushDeniedBanner} from '../../components/PushDeniedBanner';
import {Screen} from '../../components/Screen';
import {useNotifications} from '../../hooks/useNotifications';
import {usePushPermissionStore} from '../../store/pushPermission';
import type {ScreenProps} from '../../types/navigation';
import {NotificationCard} from './components/NotificationCard';
import {useMarkListRead} from './hooks/useMarkListRead';

export function NotificationsScreen({navigation}: ScreenProps<'Notifications'>) {
  const {t} = useTranslation('notifications');
  const query = useNotifications();
  const newIds = useMarkListRead(query.data);
  const isPushDenied = usePushPermissionStore(state => state.isDenied);

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={query}
        items={query.data}
        extraData={newIds}
        keyExtractor={notification => String(notification.id)}
        renderItem={notification => (
          <NotificationCard notification={notification} isNew={newIds.has(notification.id)} />
        )}
        header={isPushDenied && <PushDeniedBanner message={t('pushDenied')} />}
        empty={
          <EmptyState
            icon={Notification}
            title={t('empty.title')}
            message={t('empty.message')}
            action={{
              label: t('empty.action'),
              onPress: () => navigation.popTo('Tabs', {screen: 'Discover'}),
            }}
          />
        }
      />
    </Screen>
  );
}
