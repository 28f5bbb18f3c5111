import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { palette } from '../../constants/theme.js';

const SMALLEST_SIZE = 14;
const SHRINK = 0.9;

/** Wraps between words, then shrinks until it fits. Browsers have no `adjustsFontSizeToFit`. */
export function FittedLabel({ text, width, height, largestSize, testID }) {
  const [size, setSize] = useState(largestSize);
  const shrinkTo = (smaller) => setSize((now) => Math.min(now, Math.max(SMALLEST_SIZE, Math.floor(smaller))));

  return (
    <View style={{ width }}>
      <Text
        testID={testID}
        allowFontScaling={false}
        style={[styles.label, { fontSize: size, lineHeight: Math.round(1.2 * size) }]}
        onLayout={({ nativeEvent }) => nativeEvent.layout.height > height && shrinkTo(SHRINK * size)}
      >
        {text}
      </Text>
      <View style={styles.hidden} aria-hidden>
        <View style={styles.unlimited}>
          <Text
            allowFontScaling={false}
            style={[styles.label, { fontSize: largestSize }]}
            onLayout={({ nativeEvent }) => shrinkTo((largestSize * width) / (nativeEvent.layout.width + 4))}
          >
            {text.replaceAll(' ', '\n')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { color: palette.ground, fontWeight: '800', textAlign: 'center' },
  hidden: { height: 0, overflow: 'hidden' },
  unlimited: { position: 'absolute', width: 1000, alignItems: 'flex-start' },
});
