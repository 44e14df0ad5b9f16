import type {Point} from '../types/point';
import {
  BUBBLE_CORNER_AREA,
  BUBBLE_ROW_HEIGHT,
  MAX_CORNER_BUBBLES,
  TABLE_HEADER_HEIGHT,
} from '../theme/tableLayout';

export type BubbleVariant = 'full' | 'compact';

/** What the bubbles float over. */
export type Surface = 'table' | 'screen' | 'sheet';

export const BUBBLE_SIZES = {
  full: {width: 80, height: 96, diameter: 76},
  compact: {width: 44, height: 64, diameter: 44},
};

const EDGE_MARGIN = 4;
const ROW_MARGIN = 14;
const MAX_ROW_PITCH = 56;
const COLUMN_GAP = 8;
/** From the top inset to the row of compact bubbles. */
const ROW_TOPS: Record<Surface, number> = {table: TABLE_HEADER_HEIGHT, screen: 66, sheet: 0};
/** From the top inset to below the tallest header. */
const SCREEN_COLUMN_TOP = 150;

export interface Bounds {
  min: Point;
  max: Point;
}

/** The part of the window that the system bars and the keyboard leave free. */
export interface SafeArea {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

interface Arrangement {
  area: SafeArea;
  bubbleCount: number;
  surface: Surface;
}

export function getBubbleVariant({bubbleCount, surface}: Arrangement): BubbleVariant {
  return bubbleCount > MAX_CORNER_BUBBLES || surface === 'sheet' ? 'compact' : 'full';
}

function getRowCapacity(width: number): number {
  return Math.floor((width - 2 * EDGE_MARGIN) / BUBBLE_SIZES.compact.width);
}

/** The height to keep free for compact bubbles, which wrap when one row cannot hold them. */
export function getBubbleRowsHeight(bubbleCount: number, width: number): number {
  return Math.ceil(bubbleCount / getRowCapacity(width)) * BUBBLE_ROW_HEIGHT;
}

function getRowCenter(index: number, {area, bubbleCount, surface}: Arrangement): Point {
  const width = area.right - area.left;
  const columnCount = Math.min(bubbleCount, getRowCapacity(width));
  const pitch = Math.min(MAX_ROW_PITCH, (width - 2 * EDGE_MARGIN) / columnCount);
  const centeringMargin = (width - pitch * columnCount) / 2;
  const left =
    area.left + (surface === 'sheet' ? centeringMargin : Math.min(ROW_MARGIN, centeringMargin));
  const top = area.top + ROW_TOPS[surface];
  return {
    x: Math.round(left + pitch * ((index % columnCount) + 0.5)),
    y: top + BUBBLE_ROW_HEIGHT * (Math.floor(index / columnCount) + 0.5),
  };
}

/** Where the centre of a bubble is until the player drags it. */
export function getDefaultCenter(index: number, arrangement: Arrangement): Point {
  const {area, surface} = arrangement;
  if (getBubbleVariant(arrangement) === 'compact') {
    return getRowCenter(index, arrangement);
  }
  const {min, max} = getCenterBounds(area, 'full');
  if (surface === 'table') {
    const y = area.top + TABLE_HEADER_HEIGHT + BUBBLE_CORNER_AREA.height / 2;
    return {x: index === 0 ? min.x : max.x, y};
  }
  const {height} = BUBBLE_SIZES.full;
  return {x: max.x, y: area.top + SCREEN_COLUMN_TOP + height / 2 + index * (height + COLUMN_GAP)};
}

/** From the top inset to below the bubbles that start along the top of the screen. */
export function getTopClearance(arrangement: Arrangement): number {
  const {area, bubbleCount, surface} = arrangement;
  if (bubbleCount === 0) {
    return 0;
  }
  if (getBubbleVariant(arrangement) === 'compact') {
    return ROW_TOPS[surface] + getBubbleRowsHeight(bubbleCount, area.right - area.left);
  }
  return surface === 'table' ? TABLE_HEADER_HEIGHT + BUBBLE_CORNER_AREA.height : 0;
}

/** The centres that keep a whole bubble inside `area`. */
export function getCenterBounds(area: SafeArea, variant: BubbleVariant): Bounds {
  const xInset = BUBBLE_SIZES[variant].width / 2 + EDGE_MARGIN;
  const yInset = BUBBLE_SIZES[variant].height / 2 + EDGE_MARGIN;
  return {
    min: {x: area.left + xInset, y: area.top + yInset},
    max: {x: area.right - xInset, y: area.bottom - yInset},
  };
}

export function clampPoint({x, y}: Point, {min, max}: Bounds): Point {
  'worklet';
  return {x: Math.max(min.x, Math.min(max.x, x)), y: Math.max(min.y, Math.min(max.y, y))};
}
