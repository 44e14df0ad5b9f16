import type {Metrics} from './metrics';
import {createCenteredRect, getBottom, type Rect} from './rect';

const PLATE_WIDTH = 68;
const EDGE_MARGIN = 4;
export const MY_CARDS_GAP = 8;

/** The rows used along each side, from the bottom up, by the number of seats on that side. */
const SIDE_ROWS = [[], ['upper'], ['lower', 'upper'], ['lower', 'middle', 'upper']] as const;

export interface SeatFrame {
  row: keyof Metrics['rows'];
  /** The horizontal direction of the table's centre: 1 is right and -1 is left. */
  inward: 1 | -1;
  avatar: Rect;
  /** Holds the name and the stack. */
  plate: Rect;
  /** Holds the last action or the seat's state. */
  tag: Rect;
  /** Covers the avatar at a showdown. */
  shownCards: Rect;
}

function createSeatFrame(metrics: Metrics, row: SeatFrame['row'], centerX: number): SeatFrame {
  const {width, scale, avatarSize, shownCards} = metrics;
  const avatar = createCenteredRect(centerX, metrics.rows[row], avatarSize, avatarSize);
  const plateWidth = PLATE_WIDTH * scale;
  const plate = createCenteredRect(centerX, getBottom(avatar) - 6 * scale, plateWidth, 31 * scale);
  const margin = EDGE_MARGIN * scale;
  const cardsLeft = Math.max(margin, centerX - shownCards.width / 2);
  return {
    row,
    inward: centerX > width / 2 ? -1 : 1,
    avatar,
    plate,
    tag: createCenteredRect(centerX, getBottom(plate) - 3 * scale, plateWidth, 14 * scale),
    shownCards: {
      ...shownCards,
      left: Math.min(cardsLeft, width - margin - shownCards.width),
      top: plate.top + 3 * scale - shownCards.height,
    },
  };
}

/** Lists the seats clockwise from the bottom one, which makes way for the user's cards. */
export function listSeatFrames(
  metrics: Metrics,
  seatCount: number,
  isSeated: boolean,
): [SeatFrame, ...SeatFrame[]] {
  const {width, scale, myCards} = metrics;
  const centerX = width / 2;
  const sideX = (EDGE_MARGIN + PLATE_WIDTH / 2) * scale;
  const sideRows = SIDE_ROWS[Math.floor((seatCount - (seatCount > 5 ? 2 : 1)) / 2)] ?? [];
  const topCount = seatCount - 1 - 2 * sideRows.length;
  const bottomShift = isSeated ? (myCards.width + MY_CARDS_GAP * scale) / 2 : 0;
  return [
    createSeatFrame(metrics, 'bottom', centerX - bottomShift),
    ...sideRows.map(row => createSeatFrame(metrics, row, sideX)),
    ...Array.from({length: topCount}, (_, index) =>
      createSeatFrame(metrics, 'top', centerX + (index - (topCount - 1) / 2) * 96 * scale),
    ),
    ...[...sideRows].reverse().map(row => createSeatFrame(metrics, row, width - sideX)),
  ];
}
