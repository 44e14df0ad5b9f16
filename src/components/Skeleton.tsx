import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {useTheme} from '../theme/ThemeScope';
import {Card} from './Card';

/** A pulsing block, sized and rounded by `className`. Reanimated disables the pulse under reduced motion. */
export function Skeleton({className}: {className: string}) {
  const {colors} = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.value}));
  useEffect(() => {
    opacity.value = withRepeat(withTiming(0.5, {duration: 800}), -1, true);
  }, [opacity]);
  return (
    <View className={`overflow-hidden ${className}`}>
      <Animated.View
        style={[StyleSheet.absoluteFill, {backgroundColor: colors.line}, pulseStyle]}
      />
    </View>
  );
}

export function SkeletonList({rowCount = 4}: {rowCount?: number}) {
  const {t} = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('states.loading')} className="gap-3">
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-field" />
          <View className="flex-1 gap-2.5">
            <Skeleton className="h-4 w-3/5 rounded-full" />
            <Skeleton className="h-3 w-2/5 rounded-full" />
          </View>
        </Card>
      ))}
    </View>
  );
}
