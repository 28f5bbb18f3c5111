import { Pressable, StyleSheet } from 'react-native';

import { TOUCH_TARGET } from '../constants/theme.js';

/** Anything that can be tapped: big enough for a thumb, and dimmed when pressed or disabled. */
export function Touchable({ label, style, disabled, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.35 },
});
