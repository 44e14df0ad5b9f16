import {GAME_RULES, MIN_SEATS} from '@feltside/poker';
import {
  BUBBLE_CORNER_AREA,
  BUBBLE_ROW_HEIGHT,
  TABLE_HEADER_HEIGHT,
} from '../../../theme/tableLayout';
import {computeControlsLayout} from './controlsLayout';
import {computeFeltLayout} from './feltLayout';
import {getBottom, getRight, hasOverlap} from './rect';

const DEVICES = [
  {width: 360, height: 640, top: 0, bottom: 0},
  {width: 360, height: 640, top: 24, bottom: 24},
  {width: 360, height: 640, top: 24, bottom: 48},
  {width: 360, height: 800, top: 32, bottom: 48},
  {width: 375, height: 667, top: 20, bottom: 0},
  {width: 375, height: 812, top: 50, bottom: 34},
  {width: 390, height: 844, top: 47, bottom: 34},
  {width: 412, height: 732, top: 24, bottom: 48},
  {width: 412, height: 915, top: 40, bottom: 24},
  {width: 430, height: 932, top: 59, bottom: 34},
  {width: 430, height: 932, top: 0, bottom: 0},
];

const TOURNAMENT_STRIP_HEIGHT = 28;

function listInputs(device, stripHeight) {
  const controls = computeControlsLayout(device.height, device);
  const height = device.height - device.top - TABLE_HEADER_HEIGHT - stripHeight - controls.height;
  const inputs = [];
  for (const {holeCardCount, maxSeats} of Object.values(GAME_RULES)) {
    for (let seatCount = MIN_SEATS; seatCount <= maxSeats; seatCount++) {
      for (const isSeated of [true, false]) {
        for (const bubbleRowCount of [0, 1, 2]) {
          inputs.push({
            width: device.width,
            height,
            seatCount,
            bottomSeatIndex: 0,
            holeCardCount,
            isSeated,
            bubbleRowsHeight: bubbleRowCount * BUBBLE_ROW_HEIGHT,
          });
        }
      }
    }
  }
  return inputs;
}

function listBubbleAreas({width, bubbleRowsHeight}) {
  return bubbleRowsHeight > 0
    ? [{left: 0, top: 0, width, height: bubbleRowsHeight}]
    : [0, width - BUBBLE_CORNER_AREA.width].map(left => ({left, top: 0, ...BUBBLE_CORNER_AREA}));
}

/** Returns `[name, rects]` for each part on display. The rects of one part may overlap each other. */
function listParts(input, phase) {
  const layout = computeFeltLayout(input);
  const isShowdown = phase === 'showdown';
  const seatParts = layout.seats.flatMap((seat, index) => {
    const body = [seat.avatar, seat.plate, seat.tag];
    const showsCards = isShowdown && !(input.isSeated && index === 0);
    return showsCards
      ? [[`seat ${index}`, [...body, seat.shownCards]]]
      : [
          [`seat ${index}`, body],
          [`button ${index}`, [seat.dealerButton]],
          [`bet ${index}`, isShowdown ? [] : [seat.bet]],
        ];
  });
  return [
    ...seatParts,
    ['bubbles', listBubbleAreas(input)],
    ['pot', [isShowdown ? layout.result : layout.pot]],
    ['board', [layout.board]],
    ['caption', [layout.caption]],
    ['my cards', input.isSeated ? [layout.myCards, layout.myHandName] : []],
    ['corner buttons', [layout.extraTimeButton, layout.soundButton]],
  ];
}

function listOverlaps(input, phase) {
  const parts = listParts(input, phase);
  return parts.flatMap(([name, rects], index) =>
    parts
      .slice(index + 1)
      .filter(([, others]) => rects.some(rect => others.some(other => hasOverlap(rect, other))))
      .map(([otherName]) => `${name} and ${otherName} in ${JSON.stringify(input)}`),
  );
}

describe.each(DEVICES)('$width x $height with insets $top and $bottom', device => {
  const inputs = [...listInputs(device, 0), ...listInputs(device, TOURNAMENT_STRIP_HEIGHT)];

  test.each(['betting', 'showdown'])('nothing overlaps during the %s', phase => {
    expect(inputs.flatMap(input => listOverlaps(input, phase))).toEqual([]);
  });

  test.each(['betting', 'showdown'])('nothing is clipped during the %s', phase => {
    const clippedParts = inputs.flatMap(input =>
      listParts(input, phase).filter(([, rects]) =>
        rects.some(
          rect =>
            rect.left < 0 ||
            rect.top < 0 ||
            Math.round(getRight(rect)) > input.width ||
            Math.round(getBottom(rect)) > input.height,
        ),
      ),
    );
    expect(clippedParts).toEqual([]);
  });

  test.each([
    {minScale: 0.9, rowCount: 1},
    {minScale: 0.7, rowCount: 2},
  ])('text keeps $minScale of its size under $rowCount rows of bubbles', ({minScale, rowCount}) => {
    const scales = inputs
      .filter(input => input.bubbleRowsHeight <= rowCount * BUBBLE_ROW_HEIGHT)
      .map(input => computeFeltLayout(input).scale);
    expect(Math.min(...scales)).toBeGreaterThanOrEqual(minScale);
  });
});

test('seat indexes run clockwise from the bottom seat', () => {
  const [input] = listInputs(DEVICES[0], 0);

  const {seats} = computeFeltLayout({...input, seatCount: 6, bottomSeatIndex: 4});

  expect(seats.map(seat => seat.seatIndex)).toEqual([4, 5, 0, 1, 2, 3]);
});
