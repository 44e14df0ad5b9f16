/** A tinted background class and the text colour that is readable on it, for badges and banners. */
export const TINTED_TONES = {
  violet: {surface: 'bg-violet/15', color: 'link'},
  success: {surface: 'bg-success/15', color: 'success'},
  warning: {surface: 'bg-gold/20', color: 'warning'},
  danger: {surface: 'bg-danger/15', color: 'danger'},
} as const;
