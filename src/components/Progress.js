import { StyleSheet, Text, View } from 'react-native';

import { space, type } from '../constants/theme.js';
import { Meter } from './Meter.js';

export function Progress({ value, label, style }) {
  return (
    <View style={[styles.progress, style]}>
      <Text style={type.caption}>{label}</Text>
      <Meter value={value} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({ progress: { gap: space.sm } });
