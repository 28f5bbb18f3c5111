import { StyleSheet, Text, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { centred, fill, palette, radius, tint, TOUCH_TARGET } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { HANDLES, useSectionHandles } from '../../hooks/useSectionHandles.js';
import { adjustable } from '../adjustable.js';

const KNOB = 26;

/** The sound follows when a handle is let go, so that dragging does not stutter. */
export function SectionHandles({ session, width }) {
  const { t, hundredths } = useText();
  const { shown, drag, letGo, move, nudge } = useSectionHandles(session);
  const [left, right] = [shown.aMs, shown.bMs].map((ms) => (ms * width) / session.lengthMs);
  // Handles that are close together lean apart, so that each can still be grabbed.
  const lean = Math.max(0, TOUCH_TARGET - (right - left)) / 2;

  function panning(handle) {
    const pulledTo = ({ translationX }) => session[handle] + (translationX * session.lengthMs) / width;
    return Gesture.Pan()
      .minDistance(0)
      .runOnJS(true)
      .onUpdate((event) => drag(handle, pulledTo(event)))
      .onEnd((event) => move(handle, pulledTo(event)))
      .onFinalize(letGo);
  }

  return (
    <View style={fill}>
      <View style={[styles.outside, { left: -1, width: left + 1 }]} />
      <View style={[styles.outside, { left: right, right: -1 }]} />
      <View style={[styles.inside, { left: left - 1, width: right - left + 2 }]} />
      {HANDLES.map(({ handle, point }) => (
        <GestureDetector key={handle} gesture={panning(handle)}>
          <View
            testID={`handle-${point.toLowerCase()}`}
            style={[
              styles.grip,
              { left: (handle === 'aMs' ? left - lean : right + lean) - TOUCH_TARGET / 2 },
            ]}
            {...adjustable({
              label: t('looper.handle', { point }),
              value: shown[handle],
              max: session.lengthMs,
              text: t('common.seconds', { seconds: hundredths(shown[handle] / 1000) }),
              onNudge: (direction) => nudge(handle, direction),
            })}
          >
            <View style={styles.knob}>
              <Text allowFontScaling={false} style={styles.letter}>
                {point}
              </Text>
            </View>
          </View>
        </GestureDetector>
      ))}
    </View>
  );
}

const fullHeight = { position: 'absolute', top: 0, bottom: 0 };

const styles = StyleSheet.create({
  outside: { ...fullHeight, backgroundColor: `${palette.card}A6` },
  inside: {
    ...fullHeight,
    backgroundColor: tint(palette.accent),
    borderColor: palette.accent,
    borderLeftWidth: 2,
    borderRightWidth: 2,
  },
  grip: {
    ...fullHeight,
    bottom: -KNOB / 3,
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  knob: {
    ...centred,
    width: KNOB,
    height: KNOB,
    borderRadius: radius.round,
    backgroundColor: palette.accent,
  },
  letter: { fontSize: 13, fontWeight: '800', color: palette.ground },
});
