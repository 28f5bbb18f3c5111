import { StyleSheet, View } from 'react-native';

import { centred, palette, radius, tint } from '../constants/theme.js';
import { Icon } from './Icon.js';

export function RingedIcon({ name, size = 80 }) {
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <Icon name={name} size={Math.round(size * 0.46)} colour={palette.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    ...centred,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: `${palette.accent}55`,
    backgroundColor: tint(palette.accent),
  },
});
