import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useDispatch } from 'react-redux';

import { centred, palette, radius, stateColours } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { HOLD_SHOWS_AFTER_MS } from '../../hooks/useButtonFace.js';
import { usePressGesture } from '../../hooks/usePressGesture.js';
import { HOLD_MS } from '../../lib/looper/pedal.js';
import { isEditable, isRunning } from '../../lib/looper/session.js';
import { showSheet } from '../../state/slices.js';
import { Icon } from '../Icon.js';
import { FittedLabel } from './FittedLabel.js';
import { LapRing } from './LapRing.js';

const RING_AND_GAP = 18;
// The filling ring tells how much longer to hold, so it fills under reduced motion too.
const HOLD_FILL = {
  duration: HOLD_MS - HOLD_SHOWS_AFTER_MS,
  easing: Easing.linear,
  reduceMotion: ReduceMotion.Never,
};

export function LoopButton({ session, face, lap, size, isEnabled }) {
  const { t } = useText();
  const { looper } = useServices();
  const dispatch = useDispatch();
  const { gesture, isPressed } = usePressGesture(isEnabled);
  const { isHeld } = face;

  const held = useSharedValue(0);
  useEffect(() => held.set(isHeld ? withTiming(1, HOLD_FILL) : 0), [held, isHeld]);
  const progress = useDerivedValue(() => (isHeld ? held.get() : lap.get()));
  const sinking = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(isPressed.get() ? 0.96 : 1, { duration: 70 }) }],
  }));

  const actions = [
    isEnabled && { name: 'activate', label: face.label, run: looper.tap },
    isRunning(session) && { name: 'stop', label: t('button.stop'), run: looper.stop },
    isEditable(session) && {
      name: 'clear',
      label: t('looper.clear'),
      run: () => dispatch(showSheet('clear')),
    },
  ].filter(Boolean);
  const run = (name) => actions.find((action) => action.name === name)?.run();
  const disc = size - 2 * RING_AND_GAP;
  const colour = stateColours[session.state];

  function onKeyDown(event) {
    // Enter has already counted as a touch, and must not click as well.
    if (event.key === 'Enter') event.preventDefault();
    if (event.key === 'Escape') run('stop');
  }

  return (
    <GestureDetector gesture={gesture}>
      <View
        testID="loop-button"
        accessible
        role="button"
        aria-label={face.label}
        aria-disabled={!isEnabled}
        accessibilityHint={face.caption}
        accessibilityActions={actions.map(({ name, label }) => ({ name, label }))}
        onAccessibilityAction={({ nativeEvent }) => run(nativeEvent.actionName)}
        // In a browser, screen readers click without touching.
        onClick={({ nativeEvent }) => nativeEvent.pointerType === '' && run('activate')}
        onKeyDown={onKeyDown}
        style={[styles.round, { width: size, height: size }, !isEnabled && styles.disabled]}
      >
        <LapRing size={size} colour={isHeld ? palette.text : colour} progress={progress} />
        <Animated.View
          style={[styles.round, { width: disc, height: disc, backgroundColor: colour }, sinking]}
        >
          {face.icon && <Icon name={face.icon} size={Math.round(0.19 * disc)} colour={palette.ground} />}
          <FittedLabel
            key={`${face.label} ${disc}`}
            testID="loop-button-label"
            text={face.label}
            width={Math.round(0.76 * disc)}
            height={0.34 * disc + (face.icon ? 0 : disc)}
            largestSize={Math.round((face.icon ? 0.135 : 0.4) * disc)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  round: { ...centred, gap: 2, borderRadius: radius.round },
  disabled: { opacity: 0.35 },
});
