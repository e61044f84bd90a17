import { Platform, Vibration } from 'react-native';
import type { VibrationPattern, VibrationService } from '../fieldServices';

// One pulse for success and two for a warning. Android alternates pause and pulse durations;
// iOS takes only the pause before each pulse, whose duration is fixed.
const ANDROID_TIMINGS_MS: Record<VibrationPattern, number[]> = {
  success: [0, 60],
  warning: [0, 120, 100, 120],
};
const IOS_TIMINGS_MS: Record<VibrationPattern, number[]> = { success: [0], warning: [0, 550] };

export const vibration: VibrationService = {
  playPattern(pattern) {
    const timingsMs = Platform.OS === 'ios' ? IOS_TIMINGS_MS : ANDROID_TIMINGS_MS;
    Vibration.vibrate(timingsMs[pattern]);
  },
};
