/** The table screen's header, which starts at the top safe-area inset. */
export const TABLE_HEADER_HEIGHT = 52;

/** Up to this many bubbles sit in the corners under the header. More share a row. */
export const MAX_CORNER_BUBBLES = 2;
export const BUBBLE_CORNER_AREA = {width: 84, height: 100};
export const BUBBLE_ROW_HEIGHT = 68;

/** A playing card's height divided by its width. */
export const CARD_ASPECT_RATIO = 1.4;
/** A playing card's border radius divided by its width. */
export const CARD_RADIUS_RATIO = 0.14;
/** The share of a card's width that holds its corner, and so stays uncovered when cards overlap. */
export const CARD_CORNER_RATIO = 0.44;
