import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {Screen} from '../../components/Screen';
import type {ScreenProps} from '../../types/navigation';
import {HandHistory} from './components/HandHistory';

export function SessionHandsScreen({route}: ScreenProps<'SessionHands'>) {
  const {t} = useTranslation('history');
  const {sessionId} = route.params;
  return (
    <Screen title={t('title')} scroll={false}>
      <View className="flex-1 pt-4">
        <HandHistory key={sessionId} sessionId={sessionId} ScrollContainer={ScrollView} />
      </View>
    </Screen>
  );
}
