import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { fill, palette, stateColours } from '../../constants/theme.js';
import { beatMarks } from '../../lib/looper/beatMarks.js';
import { isSounding } from '../../lib/looper/session.js';

export const BEAT_LABELS_HEIGHT = 16;
const CLOSEST_TICKS = 16;

function Tick({ mark, index, current, colour, width }) {
  const lit = useAnimatedStyle(() => ({ color: current.get() === index ? colour : palette.muted }));
  return (
    <View style={[styles.tick, { left: mark.place * width }, mark.isBar && styles.bar]}>
      <Animated.Text allowFontScaling={false} style={[styles.label, lit]}>
        {mark.label}
      </Animated.Text>
    </View>
  );
}

export function BeatGrid({ session, place, width }) {
  const marks = beatMarks(session, Math.floor(width / CLOSEST_TICKS));
  const places = isSounding(session) ? marks.map((mark) => mark.place) : [];
  const current = useDerivedValue(() => {
    const next = places.findIndex((each) => each > place.get());
    return (next > 0 ? next : places.length) - 1;
  });

  return (
    <View style={fill} aria-hidden>
      {marks.map((mark, index) => (
        <Tick
          key={index}
          mark={mark}
          index={index}
          current={current}
          colour={stateColours[session.state]}
          width={width}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tick: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    paddingLeft: 3,
    borderLeftWidth: 1,
    borderColor: palette.edge,
  },
  bar: { borderColor: palette.outline },
  label: { fontSize: 11, lineHeight: 13, fontWeight: '700' },
});
