import {getBottom, getRight, hasOverlap} from '../screens/table/layout/rect';
import {CARD_FACE_SIZE} from './cardFace';
import {computeMiniHandLayout} from './miniHandLayout';

describe.each([2, 4, 5, 6])('%i cards', cardCount => {
  const {width, height, origins} = computeMiniHandLayout(cardCount);
  const rects = origins.map(({x, y}) => ({left: x, top: y, ...CARD_FACE_SIZE}));

  test('are all uncovered', () => {
    const uncoveredRects = rects.filter(
      rect => !rects.some(other => other !== rect && hasOverlap(rect, other)),
    );

    expect(uncoveredRects).toHaveLength(cardCount);
  });

  test("end at the layout's width and height", () => {
    expect(Math.max(...rects.map(getRight))).toBe(width);
    expect(Math.max(...rects.map(getBottom))).toBe(height);
  });
});
