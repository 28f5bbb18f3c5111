import { Ionicons } from '@react-native-vector-icons/ionicons';

import { palette } from '../constants/theme.js';

/** Hidden from screen readers: whatever holds an icon carries the label. */
export function Icon({ name, size = 20, colour = palette.text }) {
  return <Ionicons name={name} size={size} color={colour} aria-hidden />;
}
