import { Text } from 'react-native';

/** Text in a part of the screen that cannot grow or scroll, so it follows the system's size only so far. */
export function FixedText(props) {
  return <Text maxFontSizeMultiplier={1.25} {...props} />;
}
