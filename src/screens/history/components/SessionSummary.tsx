import type {SessionHands} from '@feltside/contract';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../../components/Text';
import {NetAmount} from './NetAmount';

export function SessionSummary({session}: Pick<SessionHands, 'session'>) {
  const {t} = useTranslation('history');
  return (
    <View
      accessible
      testID="session-summary"
      className="mx-5 mb-3 flex-row items-center gap-3 rounded-field bg-tonal px-4 py-2">
      <View className="flex-1">
        <Text variant="label" weight="semibold">
          {t('sessionNet')}
        </Text>
        <Text variant="caption" color="soft" numberOfLines={1}>
          {t('handCount', {count: session.handCount})} · {session.tableName}
        </Text>
      </View>
      <NetAmount variant="heading" amount={session.net} />
    </View>
  );
}
