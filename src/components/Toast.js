import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';

import { palette, radius, space, type } from '../constants/theme.js';
import { useText } from '../contexts/text.js';
import { hideToast } from '../state/slices.js';

const SHORTEST_MS = 2500;
const MS_PER_CHARACTER = 40;

export function Toast() {
  const { t } = useText();
  const dispatch = useDispatch();
  const toast = useSelector((state) => state.status.toast);
  const message = toast && t(toast.key, toast.values);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => dispatch(hideToast()), SHORTEST_MS + MS_PER_CHARACTER * message.length);
    return () => clearTimeout(timer);
  }, [dispatch, toast, message]);

  return (
    <View style={[styles.frame, { top: useSafeAreaInsets().top + space.sm }]}>
      {toast && (
        <View role="alert" testID="toast" style={styles.toast}>
          <Text style={styles.message}>{message}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minWidth: 180,
    minHeight: 52,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.raised,
  },
  message: { ...type.body, textAlign: 'center' },
});
