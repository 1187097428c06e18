import { trigger } from 'react-native-haptic-feedback';
import type { HapticEffect } from '../services/Services';

const FEEDBACK_TYPES = {
  selection: 'impactLight',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function playDeviceHaptic(effect: HapticEffect): void {
  trigger(FEEDBACK_TYPES[effect]);
}
