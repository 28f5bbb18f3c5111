import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

// On Android an impact runs the motor for some 50 ms, and its buzz would end up in the take.
const feedback = (iosStyle, androidType) => () =>
  Promise.allSettled([
    Platform.OS === 'ios' ? impactAsync(iosStyle) : performAndroidHapticsAsync(androidType),
  ]);

export const haptics = {
  tap: feedback(ImpactFeedbackStyle.Rigid, AndroidHaptics.Virtual_Key),
  stop: feedback(ImpactFeedbackStyle.Heavy, AndroidHaptics.Long_Press),
};
