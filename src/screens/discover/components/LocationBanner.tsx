import GpsSlash from 'iconsax-react-nativejs/dist/esm/GpsSlash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {Dialog} from '../../../components/Dialog';
import {usePlatform} from '../../../platform/PlatformContext';
import type {UserLocation} from '../hooks/useUserLocation';

/** Why there is no position, by permission. */
const MESSAGE_KEYS = {
  undetermined: 'location.reason',
  denied: 'location.reason',
  blocked: 'location.blocked',
  granted: 'location.timedOut',
} as const;

/** Gives the reason for asking, and leads to the system prompt or, once blocked, to the settings. */
export function LocationBanner({location}: {location: UserLocation}) {
  const {t} = useTranslation(['discover', 'common']);
  const {openSettings} = usePlatform();
  const [isHelpVisible, setIsHelpVisible] = useState(false);
  const {position, permission, isLocating, requestLocation} = location;

  async function enableLocation() {
    const wasBlocked = permission === 'blocked';
    if ((await requestLocation()) !== 'blocked' || !wasBlocked) {
      return;
    }
    if (openSettings) {
      await openSettings();
    } else {
      setIsHelpVisible(true);
    }
  }

  if (position || !permission) {
    return null;
  }
  if (permission === 'granted' && isLocating) {
    return <Banner icon={GpsSlash} message={t('location.locating')} />;
  }
  return (
    <>
      <Banner
        icon={GpsSlash}
        message={t(MESSAGE_KEYS[permission])}
        action={{label: t('location.enable'), onPress: enableLocation}}
      />
      <Dialog
        visible={isHelpVisible}
        onClose={() => setIsHelpVisible(false)}
        title={t('location.helpTitle')}
        message={t('location.help')}>
        <Button label={t('common:actions.done')} onPress={() => setIsHelpVisible(false)} />
      </Dialog>
    </>
  );
}
