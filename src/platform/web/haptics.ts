import type {HapticKind, Haptics} from '../types';

const VIBRATION_PATTERNS: Record<HapticKind, number[]> = {
  selection: [8],
  impact: [20],
  success: [15, 60, 25],
  warning: [40, 60, 40],
};

export const haptics: Haptics = {
  trigger(kind) {
    // Safari cannot vibrate, and Chrome logs an error for a call before the first tap.
    if ('vibrate' in navigator && navigator.userActivation.hasBeenActive) {
      navigator.vibrate(VIBRATION_PATTERNS[kind]);
    }
  },
};
