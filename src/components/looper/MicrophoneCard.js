import { ScrollView, StyleSheet, Text } from 'react-native';

import { cardSurface, centred, palette, space, type } from '../../constants/theme.js';
import { useMicrophoneProblem } from '../../hooks/useMicrophoneProblem.js';
import { Button } from '../Button.js';
import { RingedIcon } from '../RingedIcon.js';

export function MicrophoneCard({ isCompact }) {
  const { title, body, action, onAction } = useMicrophoneProblem();
  return (
    <ScrollView
      testID="microphone-card"
      role="alert"
      style={styles.card}
      contentContainerStyle={styles.content}
    >
      {!isCompact && <RingedIcon name="mic-off" size={56} />}
      <Text style={[type.strong, styles.words]}>{title}</Text>
      <Text style={[type.caption, styles.words]}>{body}</Text>
      <Button title={action} fill={palette.accent} onPress={onAction} style={styles.action} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, marginBottom: space.sm },
  content: { ...centred, flexGrow: 1, gap: space.sm, padding: space.md },
  words: { textAlign: 'center' },
  action: { paddingHorizontal: space.lg },
});
