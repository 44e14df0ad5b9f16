import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {useMySeat} from '../../hooks/useMySeat';
import {useTapGuard} from '../../hooks/useTapGuard';
import {openTappedTable} from '../../store/tableInView';
import {BUBBLE_SIZES, type Bounds, type BubbleVariant} from '../../utils/bubbleLayout';
import type {Point} from '../../types/point';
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
  // The guard is on a wrapper: disabling the focused button would force two layouts in a browser.
  return (
    <View
      aria-disabled={isGuarded}
      pointerEvents={isGuarded ? 'box-only' : 'auto'}
      className="flex-1">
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
    </View>
  );
}

/** `x` and `y` are the centre of the bubble between drags. */
export const Bubble = memo(function BubbleView({slotIndex, bounds, ...buttonProps}: BubbleProps) {
  const {tableId, variant, isMostUrgent, x, y} = buttonProps;
  const {gesture, positionStyle, consumeDrag} = useBubbleDrag(slotIndex, {x, y}, bounds);
  const {width, height} = BUBBLE_SIZES[variant];
  const frame = {width, height, left: -width / 2, top: -height / 2};

  function handlePress() {
    if (!consumeDrag()) {
      openTappedTable(tableId);
    }
  }

  // The gesture is attached to a layer as large as the screen. In browsers, Gesture Handler skips
  // each move that crosses the edge of its view, and a quick drag would end short of the pointer.
  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        pointerEvents="box-none"
        style={[StyleSheet.absoluteFill, {zIndex: isMostUrgent ? 1 : 0}]}>
        <Animated.View style={[styles.bubble, frame, positionStyle]}>
          <BubbleButton {...buttonProps} onOpen={handlePress} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  // A hidden back face gives the bubble its own layer in browsers, so a drag repaints nothing.
  bubble: {position: 'absolute', backfaceVisibility: 'hidden'},
});
