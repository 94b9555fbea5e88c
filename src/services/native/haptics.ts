import { trigger, type HapticFeedbackTypes } from 'react-native-haptic-feedback';
import type { HapticName, HapticsService } from '../feedback';

const FEEDBACK_TYPES: Record<HapticName, keyof typeof HapticFeedbackTypes> = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  warning: 'notificationWarning',
};

export function createNativeHaptics(): HapticsService {
  return { triggerHaptic: name => trigger(FEEDBACK_TYPES[name]) };
}
