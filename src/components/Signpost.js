import { StyleSheet, Text, View } from 'react-native';

import { centred, palette, space, type } from '../constants/theme.js';
import { Button } from './Button.js';
import { RingedIcon } from './RingedIcon.js';

/** Fills a screen that has nothing else to show with what to do next. */
export function Signpost({ icon, title, body, action, onAction }) {
  return (
    <View style={styles.signpost}>
      <RingedIcon name={icon} />
      {title && (
        <Text role="heading" style={[type.heading, styles.words]}>
          {title}
        </Text>
      )}
      <Text style={[type.paragraph, styles.words]}>{body}</Text>
      {action && <Button title={action} fill={palette.accent} onPress={onAction} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  signpost: { ...centred, flex: 1, gap: space.md, padding: space.xl },
  words: { textAlign: 'center' },
  action: { paddingHorizontal: space.xl },
});
