import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from '../types';

const FEEDBACK_TYPES = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
} as const;

export const haptics: Haptics = {
  trigger: kind => trigger(FEEDBACK_TYPES[kind]),
};
