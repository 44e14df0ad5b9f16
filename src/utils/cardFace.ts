import {getRank, getSuit, type Card} from '@feltside/poker';
import svgpath from 'svgpath';
import {RANK_PATHS, RANK_STROKE_WIDTH} from '../assets/rankPaths';
import {SUIT_PATHS} from '../assets/suitPaths';
import {CARD_ASPECT_RATIO, CARD_RADIUS_RATIO} from '../theme/tableLayout';
import type {Point} from '../types/point';

export const CARD_FACE_SIZE = {width: 100, height: 100 * CARD_ASPECT_RATIO};
const DEFAULT_ORIGIN = {x: 0, y: 0};

interface Placement {
  x: number;
  y: number;
  scale: number;
}

/** Centres and scales on a face of CARD_FACE_SIZE. */
const PLACEMENTS = {
  regular: {
    rank: {x: 23, y: 30, scale: 0.34},
    suits: [
      {x: 23, y: 71, scale: 0.3},
      {x: 68, y: 105, scale: 0.52},
    ],
  },
  mini: {rank: {x: 50, y: 38, scale: 0.57}, suits: [{x: 50, y: 103, scale: 0.56}]},
};

export type CardVariant = keyof typeof PLACEMENTS;

interface CardFace {
  rankPath: string;
  rankStrokeWidth: number;
  suitPath: string;
}

/** By card, variant and origin. */
const faceCache = new Map<string, CardFace>();

function transformPath(path: string, {x, y, scale}: Placement, origin: Point): string {
  return svgpath(path)
    .scale(scale)
    .translate(origin.x + x, origin.y + y)
    .round(2)
    .toString();
}

/** Two plain paths: SVG text and transforms are slow to lay out, and a switch redraws every card. */
export function getCardFace(card: Card, variant: CardVariant, origin = DEFAULT_ORIGIN): CardFace {
  const cacheKey = `${card} ${variant} ${origin.x} ${origin.y}`;
  const {rank, suits} = PLACEMENTS[variant];
  const face = faceCache.get(cacheKey) ?? {
    rankPath: transformPath(RANK_PATHS[getRank(card)], rank, origin),
    rankStrokeWidth: RANK_STROKE_WIDTH * rank.scale,
    suitPath: suits.map(suit => transformPath(SUIT_PATHS[getSuit(card)], suit, origin)).join(''),
  };
  faceCache.set(cacheKey, face);
  return face;
}

/** The path of a rounded rectangle of CARD_FACE_SIZE. */
export function getCardOutline({x, y}: Point): string {
  const {width, height} = CARD_FACE_SIZE;
  const radius = width * CARD_RADIUS_RATIO;
  const [right, bottom] = [x + width, y + height];
  const arcTo = `A${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y}`,
    `H${right - radius}${arcTo} ${right} ${y + radius}`,
    `V${bottom - radius}${arcTo} ${right - radius} ${bottom}`,
    `H${x + radius}${arcTo} ${x} ${bottom - radius}`,
    `V${y + radius}${arcTo} ${x + radius} ${y}Z`,
  ].join('');
}
