import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {usePlatform} from '../../../platform/PlatformContext';
import {
  registerPush,
  registerPushOnReturn,
  usePushPermissionStore,
} from '../../../store/pushPermission';

export function PushDeniedBanner() {
  const {t} = useTranslation(['play', 'common']);
  const {push, openSettings} = usePlatform();
  const isDenied = usePushPermissionStore(state => state.isDenied);
  if (!push || !isDenied) {
    return null;
  }
  const action = openSettings
    ? {
        label: t('common:actions.openSettings'),
        onPress: () => {
          registerPushOnReturn(push);
          void openSettings();
        },
      }
    : {label: t('common:actions.retry'), onPress: () => registerPush(push)};
  return (
    <Banner tone="warning" icon={Notification} message={t('seats.pushDenied')} action={action} />
  );
}
