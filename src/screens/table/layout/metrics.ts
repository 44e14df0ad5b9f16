import {BUBBLE_ROW_HEIGHT, CARD_ASPECT_RATIO, CARD_CORNER_RATIO} from '../../../theme/tableLayout';

/** The smallest area under the bubble row that holds nine seats at a scale of 1. */
const BASE_WIDTH = 360;
const BASE_HEIGHT = 340;
/** With this much spare height, photos and the user's cards reach their full size. */
const FULL_GROWTH_HEIGHT = 110;
const MIN_SCALE = 0.5;

export interface LayoutInput {
  /** The area between the header and the controls. */
  width: number;
  height: number;
  seatCount: number;
  holeCardCount: number;
  isSeated: boolean;
  hasBubbleRow: boolean;
}

export type Metrics = ReturnType<typeof computeMetrics>;

function measureFan(cardWidth: number, cardCount: number, stepRatio: number) {
  return {
    width: cardWidth * (1 + (cardCount - 1) * stepRatio),
    height: cardWidth * CARD_ASPECT_RATIO,
  };
}

/** The sizes of the felt's parts, and the top edge of each row of seats. */
export function computeMetrics({width, height, holeCardCount, hasBubbleRow}: LayoutInput) {
  const usableHeight = height - BUBBLE_ROW_HEIGHT;
  const scale = Math.max(MIN_SCALE, Math.min(width / BASE_WIDTH, usableHeight / BASE_HEIGHT));
  const spareHeight = Math.max(0, usableHeight - BASE_HEIGHT * scale);
  const growth = Math.min(1, spareHeight / (FULL_GROWTH_HEIGHT * scale));
  const interpolateSize = (min: number, max: number) => (min + (max - min) * growth) * scale;

  const isHoldem = holeCardCount === 2;
  const avatarSize = interpolateSize(36, 44);
  const seatHeight = avatarSize + 36 * scale;
  const myCards = isHoldem
    ? measureFan(interpolateSize(45, 58), holeCardCount, 0.72)
    : measureFan(interpolateSize(44, 51), holeCardCount, CARD_CORNER_RATIO + 0.02);
  const shownCards = isHoldem
    ? measureFan(interpolateSize(26, 33), holeCardCount, 1.05)
    : measureFan(26 * scale, holeCardCount, CARD_CORNER_RATIO);

  const bottom = height - Math.max(seatHeight, myCards.height + 10 * scale);
  const upper = BUBBLE_ROW_HEIGHT + 41 * scale + spareHeight * 0.16;
  const lower = bottom - seatHeight - scale - spareHeight * 0.12;
  const top = hasBubbleRow ? BUBBLE_ROW_HEIGHT + 5 * scale : 14 * scale + spareHeight * 0.12;
  const rows = {top, upper, middle: (upper + lower) / 2, lower, bottom};

  return {width, height, scale, avatarSize, seatHeight, myCards, shownCards, rows};
}
