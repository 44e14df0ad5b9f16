import isEqual from 'fast-deep-equal';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {CARD_COLORS, PALETTES} from '../../../theme/palettes';
import {CARD_ASPECT_RATIO} from '../../../theme/tableLayout';
import type {SeatLayout} from '../layout/feltLayout';
import {createCenteredRect, getCenter, getOffset, type Rect} from '../layout/rect';
import {Entrance} from './Entrance';
import {Slot} from './Slot';

const STAGGER_MS = 40;

interface CardBacksProps {
  layout: SeatLayout;
  seatIndex: number;
  dealer: Rect;
  isAnimated: boolean;
}

const CardPair = memo(function CardPairView({width, inward}: {width: number; inward: number}) {
  const size = {width, height: width * CARD_ASPECT_RATIO};
  const outerTransform = [
    {translateX: inward * width * 0.4},
    {translateY: 2},
    {rotate: `${inward * 26}deg`},
  ];
  return (
    <View style={size}>
      <View style={[styles.back, size, {transform: [{rotate: `${inward * 8}deg`}]}]} />
      <View style={[styles.back, size, {transform: outerTransform}]} />
    </View>
  );
});

/** The other props configure the entrance, which may finish after a switch: backs look alike. */
function hasSamePosition(previous: CardBacksProps, next: CardBacksProps): boolean {
  return isEqual(previous.layout.avatar, next.layout.avatar);
}

/** Two face-down cards behind an avatar, which mark a live hand in any game. */
export const CardBacks = memo(function CardBacksView({
  layout,
  seatIndex,
  dealer,
  isAnimated,
}: CardBacksProps) {
  const {avatar, inward} = layout;
  const width = avatar.width * 0.42;
  const centerX = getCenter(avatar).x + inward * avatar.width * 0.38;
  const rect = createCenteredRect(centerX, avatar.top - 3, width, width * CARD_ASPECT_RATIO);
  return (
    <Slot rect={rect}>
      <Entrance
        isAnimated={isAnimated}
        origin={getOffset(rect, dealer)}
        delayMs={seatIndex * STAGGER_MS}>
        <CardPair width={width} inward={inward} />
      </Entrance>
    </Slot>
  );
}, hasSamePosition);

const styles = StyleSheet.create({
  back: {
    position: 'absolute',
    borderRadius: 3,
    borderWidth: 1.25,
    borderColor: CARD_COLORS.face,
    backgroundColor: PALETTES.dark['violet-deep'],
  },
});
