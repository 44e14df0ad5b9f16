import type {Point} from '../types/point';
import {CARD_FACE_SIZE} from './cardFace';

const CARD_GAP = 7;
const COLUMN_PITCH = CARD_FACE_SIZE.width + CARD_GAP;
const ROW_PITCH = CARD_FACE_SIZE.height + CARD_GAP;

/** In the units of CARD_FACE_SIZE. */
interface MiniHandLayout {
  width: number;
  height: number;
  /** Each card's top left corner. */
  origins: Point[];
}

/** Omaha hands take two centred rows, so that no rank or suit is covered. */
export function computeMiniHandLayout(cardCount: number): MiniHandLayout {
  const columnCount = Math.max(2, Math.ceil(cardCount / 2));
  const rowLengths = cardCount > columnCount ? [columnCount, cardCount - columnCount] : [cardCount];
  return {
    width: columnCount * COLUMN_PITCH - CARD_GAP,
    height: rowLengths.length * ROW_PITCH - CARD_GAP,
    origins: rowLengths.flatMap((length, rowIndex) =>
      Array.from({length}, (_, columnIndex) => ({
        x: (columnIndex + (columnCount - length) / 2) * COLUMN_PITCH,
        y: rowIndex * ROW_PITCH,
      })),
    ),
  };
}
