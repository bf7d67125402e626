import {trigger} from 'react-native-haptic-feedback';
import type {Haptics} from './haptics.types';

const FEEDBACK_TYPES = {
  // The system's selection feedback is too weak to feel through gloves.
  selection: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export function createHaptics(): Haptics {
  return {playFeedback: kind => trigger(FEEDBACK_TYPES[kind])};
}
