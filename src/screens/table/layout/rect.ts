import type {Point} from '../../../types/point';

/** Named like the style properties, so that a Rect positions an absolute view. */
export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export function createCenteredRect(
  centerX: number,
  top: number,
  width: number,
  height: number,
): Rect {
  return {left: centerX - width / 2, top, width, height};
}

export function getRight(rect: Rect): number {
  return rect.left + rect.width;
}

export function getBottom(rect: Rect): number {
  return rect.top + rect.height;
}

export function getCenter(rect: Rect): Point {
  return {x: rect.left + rect.width / 2, y: rect.top + rect.height / 2};
}

/** The vector from the centre of `origin` to the centre of `target`. */
export function getOffset(origin: Rect, target: Rect): Point {
  const start = getCenter(origin);
  const end = getCenter(target);
  return {x: end.x - start.x, y: end.y - start.y};
}

export function hasOverlap(first: Rect, second: Rect): boolean {
  return (
    first.left < getRight(second) &&
    second.left < getRight(first) &&
    first.top < getBottom(second) &&
    second.top < getBottom(first)
  );
}

export function findFreeRect(candidates: Rect[], obstacles: Rect[]): Rect | undefined {
  return candidates.find(candidate => !obstacles.some(other => hasOverlap(candidate, other)));
}
