import {HapticFeedbackTypes, trigger} from 'react-native-haptic-feedback';
import type {HapticKind, Haptics} from '../types';

const FEEDBACK_TYPES: Record<HapticKind, HapticFeedbackTypes> = {
  selection: HapticFeedbackTypes.selection,
  impact: HapticFeedbackTypes.impactMedium,
  success: HapticFeedbackTypes.notificationSuccess,
  warning: HapticFeedbackTypes.notificationWarning,
};

export const haptics: Haptics = {
  trigger: kind => trigger(FEEDBACK_TYPES[kind]),
};
