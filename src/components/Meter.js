import { StyleSheet, View } from 'react-native';

import { palette, radius } from '../constants/theme.js';

/** A bar filled from 0 to 1. */
export function Meter({ value, label, colour = palette.accent }) {
  const percent = Math.round(100 * value);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.filled, { width: `${percent}%`, backgroundColor: colour }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: radius.round, backgroundColor: palette.edge },
  filled: { height: '100%', borderRadius: radius.round },
});
