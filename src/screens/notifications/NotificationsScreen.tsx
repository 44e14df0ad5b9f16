import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {useIsPushDenied, useNotifications} from '../../hooks/useNotifications';
import {usePlatform} from '../../platform/PlatformContext';
import type {ScreenProps} from '../../types/navigation';
import {NotificationCard} from './components/NotificationCard';
import {useMarkListRead} from './hooks/useMarkListRead';

function PushDeniedBanner() {
  const {t} = useTranslation(['notifications', 'common']);
  const {openSettings} = usePlatform();
  return (
    <Banner
      tone="warning"
      message={t(openSettings ? 'denied.phone' : 'denied.browser')}
      action={openSettings && {label: t('common:actions.openSettings'), onPress: openSettings}}
    />
  );
}

export function NotificationsScreen({navigation}: ScreenProps<'Notifications'>) {
  const {t} = useTranslation('notifications');
  const query = useNotifications();
  const newIds = useMarkListRead(query.data);
  const isPushDenied = useIsPushDenied();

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
        header={isPushDenied && <PushDeniedBanner />}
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
