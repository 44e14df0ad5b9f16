import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Spinner} from '../../components/Spinner';
import {Text} from '../../components/Text';
import {useAnnouncement} from '../../hooks/useAnnouncement';

export function ReconnectingOverlay({isSeated}: {isSeated: boolean}) {
  const {t} = useTranslation('table');
  useAnnouncement(t('reconnecting.title'));
  return (
    <View className="absolute inset-0 items-center justify-center bg-ground/70 px-10">
      <View
        role="alert"
        aria-live="polite"
        className="items-center gap-2 rounded-card border border-line bg-card px-6 py-5">
        <Spinner color="accent" />
        <Text variant="subheading">{t('reconnecting.title')}</Text>
        {isSeated && (
          <Text variant="detail" color="soft" className="text-center">
            {t('reconnecting.message')}
          </Text>
        )}
      </View>
    </View>
  );
}
