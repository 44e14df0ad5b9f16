import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useMySeat} from '../../hooks/useMySeat';
import {useTapGuard} from '../../hooks/useTapGuard';
import {openTappedTable} from '../../store/tableInView';
import {BUBBLE_SIZES, type Bounds, type BubbleVariant} from '../../utils/bubbleLayout';
import type {Point} from '../../types/point';
import {TapShield} from '../TapShield';
import {BubbleFace} from './BubbleFace';
import {formatSeatLabel} from './formatSeatLabel';
import {useBrowserTap} from './useBrowserTap';
import {useBubbleDrag} from './useBubbleDrag';

interface BubbleButtonProps {
  tableId: string;
  variant: BubbleVariant;
  isMostUrgent: boolean;
}

interface BubbleProps extends BubbleButtonProps, Point {
  slotIndex: number;
  bounds: Bounds;
}

function BubbleButton({
  tableId,
  variant,
  isMostUrgent,
  x,
  y,
  onOpen,
}: BubbleButtonProps & Point & {onOpen: () => void}) {
  const {t} = useTranslation('bubbles');
  const seat = useMySeat(tableId);
  // The second tap of a double tap would otherwise open whichever table has arrived under it.
  const isGuarded = useTapGuard(`${tableId} ${x} ${y}`);
  const onPress = isGuarded ? undefined : onOpen;
  const browserTapProps = useBrowserTap(onPress);
  if (!seat) {
    return null;
  }
  const label = formatSeatLabel(seat);
  return (
    <TapShield isActive={isGuarded} className="flex-1">
      <Pressable
        role="button"
        testID="bubble"
        aria-label={isMostUrgent ? t('mostUrgent', {label}) : label}
        accessibilityHint={t('hint')}
        {...browserTapProps}
        onPress={onPress}
        className="flex-1 active:opacity-80">
        <BubbleFace seat={seat} variant={variant} isMostUrgent={isMostUrgent} />
      </Pressable>
    </TapShield>
  );
}

/** `x` and `y` are the centre of the bubble between drags. */
export const Bubble = memo(function BubbleView({slotIndex, bounds, ...buttonProps}: BubbleProps) {
  const {tableId, variant, isMostUrgent, x, y} = buttonProps;
  const {gesture, positionStyle, consumeDrag} = useBubbleDrag(slotIndex, {x, y}, bounds);
  const {width, height} = BUBBLE_SIZES[variant];
  const frame = {width, height, left: -width / 2, top: -height / 2};
  const stackOrder = {zIndex: isMostUrgent ? 1 : 0};

  function handlePress() {
    if (!consumeDrag()) {
      openTappedTable(tableId);
    }
  }

  const bubble = (
    <Animated.View collapsable={false} style={[styles.bubble, frame, stackOrder, positionStyle]}>
      <BubbleButton {...buttonProps} onOpen={handlePress} />
    </Animated.View>
  );
  // In browsers, Gesture Handler skips each move that crosses the edge of its view, so that view is
  // as large as the screen. Android would not find the gesture on such a `box-none` view.
  return (
    <GestureDetector gesture={gesture}>
      {Platform.OS === 'web' ? (
        <View pointerEvents="box-none" style={[StyleSheet.absoluteFill, stackOrder]}>
          {bubble}
        </View>
      ) : (
        bubble
      )}
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // A hidden back face gives the bubble its own layer in browsers, so a drag repaints nothing.
  bubble: {position: 'absolute', backfaceVisibility: 'hidden'},
});
