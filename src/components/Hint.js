import { StyleSheet } from 'react-native';

import { palette, row, space, type } from '../constants/theme.js';
import { FixedText } from './FixedText.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** One tappable line that leads somewhere. */
export function Hint({ icon, text, ...props }) {
  return (
    <Touchable label={text} style={styles.hint} {...props}>
      <Icon name={icon} colour={palette.accent} />
      <FixedText style={styles.text} numberOfLines={2}>
        {text}
      </FixedText>
      <Icon name="chevron-forward" size={16} colour={palette.secondary} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hint: { ...row, flex: 1, gap: space.sm },
  text: { ...type.caption, flex: 1 },
});
