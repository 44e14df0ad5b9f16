import i18next from 'i18next';
import {memo} from 'react';
import {View} from 'react-native';
import type {MarkerContent} from '../platform/map';
import {Text} from './Text';

const ClusterMarker = memo(({clubCount}: {clubCount: number}) => {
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
});

export function getClusterContent(clubCount: number): MarkerContent {
  return {
    label: i18next.t('discover:map.clubCount', {count: clubCount}),
    appearanceKey: String(clubCount),
    render: () => <ClusterMarker clubCount={clubCount} />,
  };
}
