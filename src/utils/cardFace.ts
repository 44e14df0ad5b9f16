import {getRank, getSuit, type Card} from '@feltside/poker';
import svgpath from 'svgpath';
import {RANK_PATHS, RANK_STROKE_WIDTH} from '../assets/rankPaths';
import {SUIT_PATHS} from '../assets/suitPaths';

interface Placement {
  x: number;
  y: number;
  scale: number;
}

/** Centres and scales on a face of 100 by 140 units. */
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

/** By card and variant. */
const faceCache = new Map<string, CardFace>();

function transformPath(path: string, {x, y, scale}: Placement): string {
  return svgpath(path).scale(scale).translate(x, y).round(2).toString();
}

/** Two plain paths: SVG text and transforms are slow to lay out, and a switch redraws every card. */
export function getCardFace(card: Card, variant: CardVariant): CardFace {
  const cacheKey = `${card} ${variant}`;
  const {rank, suits} = PLACEMENTS[variant];
  const face = faceCache.get(cacheKey) ?? {
    rankPath: transformPath(RANK_PATHS[getRank(card)], rank),
    rankStrokeWidth: RANK_STROKE_WIDTH * rank.scale,
    suitPath: suits.map(suit => transformPath(SUIT_PATHS[getSuit(card)], suit)).join(''),
  };
  faceCache.set(cacheKey, face);
  return face;
}
