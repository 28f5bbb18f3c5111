import { StyleSheet, Text, View } from 'react-native';

import { cardSurface, palette, row, space, type } from '../../constants/theme.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

export function Group({ title, children }) {
  return (
    <View style={styles.group}>
      <Text role="heading" aria-level={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.card}>{children}</View>
    </View>
  );
}

/** A setting's name and value. One with `onPress` leads somewhere. */
export function Row({ name, value, valueID, hasRule, children, ...press }) {
  const Frame = press.onPress ? Touchable : View;
  return (
    <Frame style={[styles.row, hasRule && styles.ruled]} {...press}>
      <Text style={styles.name}>{name}</Text>
      {value && (
        <Text testID={valueID} style={styles.value}>
          {value}
        </Text>
      )}
      {children || (press.onPress && <Icon name="chevron-forward" size={16} colour={palette.secondary} />)}
    </Frame>
  );
}

/** What belongs to the row above it. */
export function Detail({ children }) {
  return <View style={styles.detail}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  title: { ...type.label, marginLeft: space.xs },
  card: { ...cardSurface, paddingHorizontal: space.md },
  row: { ...row, justifyContent: 'space-between', gap: space.sm, minHeight: 52, paddingVertical: space.sm },
  ruled: { borderTopWidth: 1, borderColor: palette.edge },
  name: { ...type.body, flexShrink: 1 },
  value: { ...type.body, flex: 1, minWidth: 84, textAlign: 'right', color: palette.secondary },
  detail: { gap: space.sm, paddingBottom: space.md },
});
