import {
  BUBBLE_SIZES,
  clampPoint,
  getBubbleVariant,
  getCenterBounds,
  getDefaultCenter,
} from './bubbleLayout';

const SMALL_PHONE = {left: 0, top: 24, right: 360, bottom: 640};
const LARGE_PHONE = {left: 0, top: 59, right: 430, bottom: 898};

const ARRANGEMENTS = [SMALL_PHONE, LARGE_PHONE].flatMap(area =>
  ['table', 'screen', 'sheet'].flatMap(surface =>
    Array.from({length: 12}, (_, index) => ({area, surface, bubbleCount: index + 1})),
  ),
);

function listDefaultFrames(arrangement) {
  const {width, height} = BUBBLE_SIZES[getBubbleVariant(arrangement)];
  return Array.from({length: arrangement.bubbleCount}, (_, index) => {
    const {x, y} = getDefaultCenter(index, arrangement);
    return {left: x - width / 2, top: y - height / 2, right: x + width / 2, bottom: y + height / 2};
  });
}

function hasOverlap(frames) {
  return frames.some((first, index) =>
    frames
      .slice(index + 1)
      .some(
        second =>
          first.left < second.right &&
          second.left < first.right &&
          first.top < second.bottom &&
          second.top < first.bottom,
      ),
  );
}

function isInside(frame, area) {
  return (
    frame.left >= area.left &&
    frame.top >= area.top &&
    frame.right <= area.right &&
    frame.bottom <= area.bottom
  );
}

test('no two default positions overlap, for up to 12 bubbles', () => {
  expect(ARRANGEMENTS.filter(arrangement => hasOverlap(listDefaultFrames(arrangement)))).toEqual(
    [],
  );
});

test('every default position is inside the safe area', () => {
  const outsideFrames = ARRANGEMENTS.flatMap(arrangement =>
    listDefaultFrames(arrangement).filter(frame => !isInside(frame, arrangement.area)),
  );
  expect(outsideFrames).toEqual([]);
});

test.each([
  [2, 'table', 'full'],
  [3, 'table', 'compact'],
  [1, 'sheet', 'compact'],
])('%i bubbles over a %s are %s', (bubbleCount, surface, expected) => {
  expect(getBubbleVariant({area: SMALL_PHONE, bubbleCount, surface})).toBe(expected);
});

test('a bubble dropped on the status bar is moved below it', () => {
  const {y} = clampPoint({x: 200, y: 0}, getCenterBounds(LARGE_PHONE, 'full'));
  expect(y - BUBBLE_SIZES.full.height / 2).toBeGreaterThanOrEqual(LARGE_PHONE.top);
});
