import {BOARD_SIZE} from '@feltside/poker';
import {CARD_ASPECT_RATIO} from '../../../theme/tableLayout';
import {computeMetrics, type LayoutInput, type Metrics} from './metrics';
import {createCenteredRect, findFreeRect, getBottom, getCenter, getRight, type Rect} from './rect';
import {listSeatFrames, MY_CARDS_GAP, type SeatFrame} from './seatLayout';

const CORNER_BUTTON_SIZE = 44;
const CORNER_BUTTON_MARGIN = 10;

export interface SeatLayout extends SeatFrame {
  seatIndex: number;
  bet: Rect;
  dealerButton: Rect;
}

interface CenterLayout {
  pot: Rect;
  /** Replaces the pot once the hand is over, when no bets are left beside it. */
  result: Rect;
  board: Rect;
  /** Holds the club's logo, the side pots or the winning hand's name. */
  caption: Rect;
}

export interface FeltLayout extends CenterLayout {
  /** Multiplies font sizes and other details. */
  scale: number;
  surface: Rect;
  /** Clockwise from the bottom seat. Views keyed by this order stay in position across a switch. */
  seats: SeatLayout[];
  myCards: Rect;
  myHandName: Rect;
  extraTimeButton: Rect;
  soundButton: Rect;
}

function listSeatRects({avatar, plate, tag, shownCards}: SeatFrame): Rect[] {
  return [avatar, plate, tag, shownCards];
}

function computeCenterLayout({width, scale, rows}: Metrics, seats: SeatFrame[]): CenterLayout {
  const centerX = width / 2;
  const pot = createCenteredRect(centerX, rows.middle - 10 * scale, 96 * scale, 22 * scale);
  const createBoard = (cardWidth: number) =>
    createCenteredRect(
      centerX,
      getBottom(pot) + 7 * scale,
      (cardWidth * BOARD_SIZE + 3 * (BOARD_SIZE - 1)) * scale,
      cardWidth * CARD_ASPECT_RATIO * scale,
    );
  const wideBoards = seats.some(seat => seat.row === 'middle') ? [] : [46, 42].map(createBoard);
  const board = findFreeRect(wideBoards, seats.flatMap(listSeatRects)) ?? createBoard(38);
  return {
    pot,
    result: createCenteredRect(centerX, pot.top, 200 * scale, pot.height),
    board,
    caption: createCenteredRect(centerX, getBottom(board) + 5 * scale, 168 * scale, 30 * scale),
  };
}

/** A rect beside `anchor`, to its right if `direction` is 1 and to its left if it is -1. */
function createAdjacentRect(
  anchor: Rect,
  direction: number,
  gap: number,
  rect: Omit<Rect, 'left'>,
): Rect {
  return {...rect, left: direction > 0 ? getRight(anchor) + gap : anchor.left - gap - rect.width};
}

function computeBetRect({width, scale}: Metrics, seat: SeatFrame, center: CenterLayout): Rect {
  const size = {width: 54 * scale, height: 18 * scale};
  const createSideBet = (top: number) =>
    createAdjacentRect(seat.plate, seat.inward, 5.5 * scale, {...size, top});
  switch (seat.row) {
    case 'top':
      return {
        ...size,
        left: getCenter(seat.tag).x - size.width / 2,
        top: getBottom(seat.tag) + 2 * scale,
      };
    case 'upper':
      return createSideBet(seat.tag.top - 2 * scale);
    case 'middle':
      return createSideBet(center.pot.top + 9 * scale);
    case 'lower':
      return createSideBet(Math.max(seat.plate.top, getBottom(center.caption) + scale));
    case 'bottom':
      return {
        ...size,
        left: (width - size.width) / 2,
        top: seat.avatar.top - size.height - 6 * scale,
      };
  }
}

/** The button lies on the felt beside its seat or, where that is taken, against the avatar. */
function computeButtonRect({scale}: Metrics, seat: SeatFrame, obstacles: Rect[]): Rect {
  const {avatar, plate, inward, row} = seat;
  const size = {width: 16 * scale, height: 16 * scale};
  const abovePlate = {...size, top: plate.top - size.height - scale};
  // Between the two top seats, a button would not show whose it is.
  if (row === 'top' || row === 'bottom') {
    return createAdjacentRect(avatar, row === 'top' ? -inward : inward, scale, abovePlate);
  }
  const candidates = [{...size, top: plate.top + 5 * scale}, abovePlate].map(rect =>
    createAdjacentRect(plate, inward, 5 * scale, rect),
  );
  return (
    findFreeRect(candidates, obstacles) ?? createAdjacentRect(avatar, inward, scale, abovePlate)
  );
}

/** Positions everything on the felt. No two parts that show at the same time overlap. */
export function computeFeltLayout(input: LayoutInput): FeltLayout {
  const metrics = computeMetrics(input);
  const {width, height, scale, rows, avatarSize} = metrics;
  const frames = listSeatFrames(metrics, input.seatCount, input.isSeated);
  const center = computeCenterLayout(metrics, frames);
  const seats = frames.map(seat => ({...seat, bet: computeBetRect(metrics, seat, center)}));
  const obstacles = [
    ...frames.flatMap(listSeatRects),
    ...Object.values(center),
    ...seats.map(seat => seat.bet),
  ];

  const myCards = createAdjacentRect(frames[0].plate, 1, MY_CARDS_GAP * scale, {
    ...metrics.myCards,
    top: rows.bottom,
  });
  const surfaceTop = rows.top + avatarSize * 0.4;
  const surfaceHeight = rows.bottom + avatarSize * 1.15 - surfaceTop;
  const cornerButton = {
    top: height - CORNER_BUTTON_SIZE - 2,
    width: CORNER_BUTTON_SIZE,
    height: CORNER_BUTTON_SIZE,
  };
  return {
    ...center,
    scale,
    surface: createCenteredRect(width / 2, surfaceTop, width - 44 * scale, surfaceHeight),
    seats: seats.map((seat, position) => ({
      ...seat,
      seatIndex: (input.bottomSeatIndex + position) % input.seatCount,
      dealerButton: computeButtonRect(metrics, seat, obstacles),
    })),
    myCards,
    myHandName: {
      left: myCards.left,
      top: getBottom(myCards) - 4 * scale,
      width: Math.max(myCards.width, 124 * scale),
      height: 17 * scale,
    },
    extraTimeButton: {...cornerButton, left: CORNER_BUTTON_MARGIN},
    soundButton: {...cornerButton, left: width - CORNER_BUTTON_MARGIN - CORNER_BUTTON_SIZE},
  };
}

export function findSeatLayout({seats}: FeltLayout, seatIndex: number): SeatLayout | undefined {
  return seats.find(seat => seat.seatIndex === seatIndex);
}
