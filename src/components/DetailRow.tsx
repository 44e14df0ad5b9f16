import {View} from 'react-native';
import {Text} from './Text';

/** A label and its value on one line. */
export function DetailRow({label, value}: {label: string; value: string}) {
  return (
    <View className="flex-row justify-between gap-4 py-2.5">
      <Text variant="label" color="soft" className="max-w-[60%]">
        {label}
      </Text>
      <Text variant="label" weight="semibold" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
