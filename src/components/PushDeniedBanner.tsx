import Notification from 'iconsax-react-nativejs/dist/esm/Notification';
import {useTranslation} from 'react-i18next';
import {usePlatform} from '../platform/PlatformContext';
import {registerPush, registerPushOnReturn, usePushPermissionStore} from '../store/pushPermission';
import {Banner} from './Banner';

/** Shows `message` while the system refuses the app's notifications. */
export function PushDeniedBanner({message}: {message: string}) {
  const {t} = useTranslation();
  const {push, openSettings} = usePlatform();
  const isDenied = usePushPermissionStore(state => state.isDenied);
  if (!push || !isDenied) {
    return null;
  }
  const action = openSettings
    ? {
        label: t('actions.openSettings'),
        onPress: () => {
          registerPushOnReturn(push);
          void openSettings();
        },
      }
    : {label: t('actions.retry'), onPress: () => registerPush(push)};
  return <Banner tone="warning" icon={Notification} message={message} action={action} />;
}
