import {BUBBLE_ROW_HEIGHT, CARD_ASPECT_RATIO, CARD_CORNER_RATIO} from '../../../theme/tableLayout';

/** The smallest area under the bubble rows that holds nine seats at a scale of 1. */
const BASE_WIDTH = 360;
const BASE_HEIGHT = 343;
/** With this much spare height, photos and the user's cards reach their full size. */
const FULL_GROWTH_HEIGHT = 110;
const MIN_SCALE = 0.5;
export const MIN_FELT_HEIGHT = BUBBLE_ROW_HEIGHT + BASE_HEIGHT * MIN_SCALE;
const SIDE_BY_SIDE_RATIO = 1.06;

export interface LayoutInput {
  /** The area between the header and the controls. */
  width: number;
  height: number;
  seatCount: number;
  bottomSeatIndex: number;
  holeCardCount: number;
  isSeated: boolean;
  /** The height of the compact bubbles' rows, or 0 while the bubbles sit in the corners. */
  bubbleRowsHeight: number;
}

export type Metrics = ReturnType<typeof computeMetrics>;

function measureFan(cardWidth: number, cardCount: number, stepRatio: number) {
  return {
    width: cardWidth * (1 + (cardCount - 1) * stepRatio),
    height: cardWidth * CARD_ASPECT_RATIO,
  };
}

/** The sizes of the felt's parts, and the top edge of each row of seats. */
export function computeMetrics({
  width,
  height,
  seatCount,
  holeCardCount,
  bubbleRowsHeight,
}: LayoutInput) {
  // One row is always reserved, so that a third bubble moves only the top seats.
  const reservedHeight = Math.max(BUBBLE_ROW_HEIGHT, bubbleRowsHeight);
  const usableHeight = height - reservedHeight;
  const scale = Math.max(MIN_SCALE, Math.min(width / BASE_WIDTH, usableHeight / BASE_HEIGHT));
  const spareHeight = Math.max(0, usableHeight - BASE_HEIGHT * scale);
  const growth = Math.min(1, spareHeight / (FULL_GROWTH_HEIGHT * scale));
  const interpolateSize = (min: number, max: number) => (min + (max - min) * growth) * scale;

  const isHoldem = holeCardCount === 2;
  const avatarSize = interpolateSize(36, 44);
  const seatHeight = avatarSize + 36 * scale;
  const stepRatio = isHoldem ? SIDE_BY_SIDE_RATIO : CARD_CORNER_RATIO;
  const myCards = measureFan(interpolateSize(42, 52), holeCardCount, stepRatio);
  // Shown cards must clear the board where a seat lies beside it, and otherwise the next top seat.
  const maxShownWidth = (seatCount > 7 ? 72 : 91) * scale;
  const maxShownCardWidth = maxShownWidth / measureFan(1, holeCardCount, stepRatio).width;
  const shownCardWidth = Math.min(interpolateSize(26, 33), maxShownCardWidth);
  const shownCards = measureFan(shownCardWidth, holeCardCount, stepRatio);

  const bottom = height - Math.max(seatHeight, myCards.height + 13 * scale);
  const upper = reservedHeight + 44 * scale + spareHeight * 0.16;
  const lower = bottom - seatHeight - scale - spareHeight * 0.12;
  const top = bubbleRowsHeight > 0 ? reservedHeight + 6 * scale : 14 * scale + spareHeight * 0.12;
  const rows = {top, upper, middle: (upper + lower) / 2, lower, bottom};

  return {width, height, scale, avatarSize, seatHeight, myCards, shownCards, rows};
}
