export const CONTROL_ROW_HEIGHT = 44;
export const ACTION_ROW_HEIGHT = 50;
/** From this height inside the safe area, the amount field gets a row of its own. */
const MIN_TALL_HEIGHT = 720;

export interface ControlsLayout {
  isTall: boolean;
  rowGap: number;
  paddingBottom: number;
  /** The same in every state of the table, so that neither the felt nor a button moves. */
  height: number;
}

export function computeControlsLayout(
  visibleHeight: number,
  insets: {top: number; bottom: number},
): ControlsLayout {
  const isTall = visibleHeight - insets.top - insets.bottom >= MIN_TALL_HEIGHT;
  const rowGap = isTall ? 8 : 6;
  const paddingBottom = Math.max(insets.bottom + 4, 2 * rowGap);
  const upperRowsHeight = (isTall ? 2 : 1) * (CONTROL_ROW_HEIGHT + rowGap);
  const height = rowGap + upperRowsHeight + ACTION_ROW_HEIGHT + paddingBottom;
  return {isTall, rowGap, paddingBottom, height};
}
