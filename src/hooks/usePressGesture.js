import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useServices } from '../contexts/services.js';

// Touches are stamped on the UI thread, which a busy JS thread cannot delay.
function reportTouches(press, release, isPressed) {
  const lift = ({ changedTouches, numberOfTouches }, manager) => {
    'worklet';
    for (const { id } of changedTouches) scheduleOnRN(release, id, Date.now());
    if (numberOfTouches > 0) return;
    isPressed.set(false);
    manager.end();
  };
  return Gesture.Manual()
    .onTouchesDown(({ changedTouches }) => {
      'worklet';
      for (const { id } of changedTouches) scheduleOnRN(press, id, Date.now());
      isPressed.set(true);
    })
    .onTouchesUp(lift)
    .onTouchesCancelled(({ changedTouches }, manager) => {
      'worklet';
      // iOS still counts the touches that it is cancelling.
      lift({ changedTouches, numberOfTouches: 0 }, manager);
    });
}

/** Sends the looper every touch-down and lift, from fingers and pedal keys, with the time that it happened. */
export function usePressGesture(isEnabled) {
  const { looper, touchTime, onPedalKey } = useServices();
  const isPressed = useSharedValue(false);

  useFocusEffect(
    useCallback(
      () => (isEnabled ? onPedalKey({ onDown: looper.press, onUp: looper.release }) : undefined),
      [isEnabled, looper, onPedalKey],
    ),
  );

  const gesture = useMemo(() => {
    const press = (finger, stamp) => isEnabled && looper.press(finger, touchTime(stamp));
    const release = (finger, stamp) => looper.release(finger, touchTime(stamp));
    return reportTouches(press, release, isPressed);
  }, [isEnabled, isPressed, looper, touchTime]);

  return { gesture, isPressed };
}
