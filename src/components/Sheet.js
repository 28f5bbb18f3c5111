import { useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { column, fill, palette, radius, space, type } from '../constants/theme.js';
import { useText } from '../contexts/text.js';
import { Button } from './Button.js';

const RISE = 120;

/** A card that rises over a fading backdrop. `onBackdrop` is left out where a stray tap would lose typing. */
export function SheetCard({ title, body, onBackdrop, children }) {
  const insets = useSafeAreaInsets();
  const shown = useSharedValue(0);
  useEffect(() => shown.set(withTiming(1, { duration: 180 })), [shown]);
  const fading = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rising = useAnimatedStyle(() => ({ transform: [{ translateY: RISE * (1 - shown.get()) }] }));

  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.frame, { paddingTop: insets.top }]}>
      <Animated.View style={[styles.backdrop, fading]}>
        <Pressable style={fill} onPressIn={onBackdrop} delayPressIn={0} tabIndex={-1} aria-hidden />
      </Animated.View>
      <Animated.View style={[styles.card, rising]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: space.lg + insets.bottom }]}
        >
          <Text role="heading" style={type.heading}>
            {title}
          </Text>
          {body && <Text style={type.paragraph}>{body}</Text>}
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

export function Sheet({ onClose, ...props }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={props.title}
      onRequestClose={onClose}
    >
      <SheetCard onBackdrop={onClose} {...props} />
    </Modal>
  );
}

/** Two buttons of the same size, each given by its props. */
export function SheetChoices({ first, second }) {
  return (
    <View style={styles.choices}>
      <Button {...first} style={styles.choice} />
      <Button {...second} style={styles.choice} />
    </View>
  );
}

export function Confirmation({ action, onCancel, onConfirm }) {
  const { t } = useText();
  return (
    <SheetChoices
      first={{ title: t('common.cancel'), onPress: onCancel }}
      second={{ testID: 'confirm', title: action, fill: palette.danger, onPress: onConfirm }}
    />
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'flex-end' },
  backdrop: { ...fill, backgroundColor: palette.backdrop },
  card: {
    ...column,
    flexShrink: 1,
    backgroundColor: palette.card,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  content: { gap: space.md, padding: space.lg },
  choices: { flexDirection: 'row', gap: space.sm, marginTop: space.sm },
  choice: { flex: 1 },
});
