import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import {create} from 'zustand';
import {usePublicConfig} from '../hooks/usePublicConfig';
import {usePlatform} from '../platform/PlatformContext';
import type {PhoneApp} from '../platform/types';
import {selectLatestPath, useLinkStore} from '../store/links';
import {Button} from './Button';
import {CloseGlyph} from './glyphs';
import {IconButton} from './IconButton';
import {Text} from './Text';
import {Touchable} from './Touchable';

const STORE_URL_KEYS = {ios: 'appStoreUrl', android: 'playStoreUrl'} as const;

/** A dismissal holds for every screen that has the bar. */
const useBarStore = create(() => ({isDismissed: false}));

function StoreLink({system}: {system: PhoneApp['system']}) {
  const {t} = useTranslation('invites');
  const storeUrl = usePublicConfig().data?.[STORE_URL_KEYS[system]];
  if (!storeUrl) {
    return (
      <Text variant="label" className="flex-1">
        {t('appBar.haveApp')}
      </Text>
    );
  }
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(storeUrl)}
      className="min-h-11 flex-1 justify-center">
      <Text variant="caption" color="soft">
        {t('appBar.getApp')}
      </Text>
      <Text variant="label" weight="semibold" color="link">
        {t(`appBar.stores.${system}`)}
      </Text>
    </Touchable>
  );
}

/** In a phone's browser, offers the last link to the app: some messengers keep links to themselves. */
export function OpenInAppBar() {
  const {t} = useTranslation('invites');
  const {phoneApp} = usePlatform();
  const path = useLinkStore(selectLatestPath);
  const {isDismissed} = useBarStore();
  if (!phoneApp || path === null || isDismissed) {
    return null;
  }
  return (
    <View className="flex-row items-center gap-1 rounded-sheet border border-line bg-card p-1.5">
      <IconButton
        icon={CloseGlyph}
        variant="plain"
        label={t('appBar.dismiss')}
        onPress={() => useBarStore.setState({isDismissed: true})}
      />
      <StoreLink system={phoneApp.system} />
      <Button
        label={t('appBar.open')}
        variant="tonal"
        size="small"
        onPress={() => phoneApp.openPath(path)}
      />
    </View>
  );
}
