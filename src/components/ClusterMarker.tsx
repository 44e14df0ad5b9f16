import {View} from 'react-native';
import {Text} from './Text';

export function ClusterMarker({clubCount}: {clubCount: number}) {
  return (
    <View className="rounded-full bg-ink/20 p-1">
      <View className="h-10 min-w-10 items-center justify-center rounded-full bg-ink px-1.5">
        <Text
          variant="label"
          weight="bold"
          color="ground"
          allowFontScaling={false}
          numberOfLines={1}>
          {clubCount}
        </Text>
      </View>
    </View>
  );
}
