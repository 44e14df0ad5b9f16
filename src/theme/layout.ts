export const MAX_COLUMN_WIDTH = 450;
export const SCREEN_MARGIN = 20;
export const TAB_BAR_HEIGHT = 64;
/** The gap between the tab bar and the bottom safe area. */
export const TAB_BAR_OFFSET = 12;

export const FLOATING_SHADOW = {boxShadow: '0 8px 24px rgba(0, 0, 0, 0.18)'};
