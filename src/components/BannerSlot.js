import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH_TARGET } from '../constants/theme.js';
import { useServices } from '../contexts/services.js';

export const BANNER_HEIGHT = TOUCH_TARGET;

/** Holds its space whether or not a banner ever comes. */
export function BannerSlot() {
  const { ads } = useServices();
  const [ad, setAd] = useState(null);
  useEffect(() => void ads.loadBanner().then(setAd), [ads]);

  return (
    <View style={styles.slot} testID={ad ? 'banner' : undefined}>
      {ad && <ad.Banner />}
    </View>
  );
}

const styles = StyleSheet.create({ slot: { height: BANNER_HEIGHT } });
