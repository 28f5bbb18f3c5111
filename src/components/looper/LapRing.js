import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { fill, palette, radius } from '../../constants/theme.js';

const THICKNESS = 8;

/** Half of the ring, seen through a window on one side. It turns into view as its half of the lap passes. */
function HalfRing({ half, size, colour, progress }) {
  const turning = useAnimatedStyle(() => {
    const turn = Math.min(0.5, Math.max(0, progress.get() - half / 2));
    return { opacity: turn > 0 ? 1 : 0, transform: [{ rotate: `${360 * turn + 180 * half}deg` }] };
  });
  const whole = { width: size, height: size };
  return (
    <View style={[styles.window, { left: half ? 0 : size / 2 }]}>
      <Animated.View style={[whole, { left: half ? 0 : -size / 2 }, turning]}>
        <View style={styles.window}>
          <View style={[styles.ring, whole, { borderColor: colour }]} />
        </View>
      </Animated.View>
    </View>
  );
}

/** Made of turning views, which move without anything being redrawn. */
export function LapRing(props) {
  const { size, colour, progress } = props;
  const begun = useAnimatedStyle(() => ({ opacity: progress.get() > 0 ? 1 : 0 }));
  const leading = useAnimatedStyle(() => ({ transform: [{ rotate: `${360 * progress.get()}deg` }] }));
  const cap = <View style={[styles.cap, { left: (size - THICKNESS) / 2, backgroundColor: colour }]} />;
  return (
    <View style={styles.frame}>
      <View style={[fill, styles.ring]} />
      <HalfRing half={0} {...props} />
      <HalfRing half={1} {...props} />
      <Animated.View style={[fill, begun]}>
        {cap}
        <Animated.View style={[fill, leading]}>{cap}</Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { ...fill, overflow: 'hidden', pointerEvents: 'none' },
  ring: { borderRadius: radius.round, borderWidth: THICKNESS, borderColor: palette.raised },
  window: { position: 'absolute', width: '50%', height: '100%', overflow: 'hidden' },
  cap: { position: 'absolute', width: THICKNESS, height: THICKNESS, borderRadius: radius.round },
});
