import { StyleSheet, Text, View } from 'react-native';

import { palette, type } from '../src/constants/theme.js';
import { pause } from '../src/lib/slices.js';

const SLOW_BANNER_MS = 3000;

function PlaceholderBanner() {
  return (
    <View style={styles.banner}>
      <Text style={type.caption}>Placeholder ad</Text>
    </View>
  );
}

/** `outcome` is 'slow', 'fail' or nothing. */
export function createFakeBanners(outcome) {
  const calls = [];
  return {
    calls,
    async fetchBanner() {
      calls.push('fetchBanner');
      if (outcome === 'fail') throw new Error('No banner today');
      if (outcome === 'slow') await pause(SLOW_BANNER_MS);
      return { Banner: PlaceholderBanner };
    },
  };
}

const styles = StyleSheet.create({
  banner: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: palette.card },
});
