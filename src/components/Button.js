import { ActivityIndicator, StyleSheet, Text } from 'react-native';

import { centred, palette, radius, row, space, type } from '../constants/theme.js';
import { Touchable } from './Touchable.js';

/** Outlined, unless given a colour to `fill` it with. */
export function Button({ title, fill, isBusy, style, ...props }) {
  const color = fill ? palette.ground : palette.text;
  return (
    <Touchable
      label={title}
      aria-busy={isBusy}
      style={[styles.button, fill && { backgroundColor: fill, borderColor: fill }, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      <Text style={[styles.title, { color }]}>{title}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...row,
    ...centred,
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  title: { ...type.strong, flexShrink: 1, textAlign: 'center' },
});
