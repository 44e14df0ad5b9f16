import type {BottomSheetBackdropProps, BottomSheetBackgroundProps} from '@gorhom/bottom-sheet';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';
import {CloseGlyph} from './glyphs';
import {IconButton} from './IconButton';
import {Scrim} from './Scrim';
import {Text} from './Text';

// The library's own backdrop, background and handle have untranslated labels and slider roles.

export function SheetBackdrop({
  animatedIndex,
  onPress,
}: BottomSheetBackdropProps & {onPress: () => void}) {
  const fadeStyle = useAnimatedStyle(() => ({opacity: clamp(animatedIndex.value + 1, 0, 1)}));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Scrim onPress={onPress} />
    </Animated.View>
  );
}

export function SheetBackground({style}: BottomSheetBackgroundProps) {
  return <View style={style} className="pointer-events-none absolute inset-0 rounded-t-sheet" />;
}

export function SheetHandle() {
  return (
    <View className="items-center pb-1.5 pt-2.5">
      <View className="h-1 w-11 rounded-full bg-soft/40" />
    </View>
  );
}

interface SheetHeaderProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
}

export function SheetHeader({title, subtitle, onClose}: SheetHeaderProps) {
  const {t} = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-5 pb-3">
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="detail" color="soft">
            {subtitle}
          </Text>
        )}
      </View>
      <IconButton icon={CloseGlyph} label={t('actions.close')} onPress={onClose} />
    </View>
  );
}
