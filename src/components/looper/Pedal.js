import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { centred, space, type } from '../../constants/theme.js';
import { useButtonFace } from '../../hooks/useButtonFace.js';
import { clamp } from '../../lib/dsp/frames.js';
import { FixedText } from '../FixedText.js';
import { LoopButton } from './LoopButton.js';

const CAPTION_HEIGHT = 34;
const [SMALLEST_BUTTON, LARGEST_BUTTON] = [150, 290];

// Even, so that the ring's two halves meet on a pixel.
const buttonSize = ({ width, height }) =>
  2 * Math.floor(clamp(Math.min(width, height - CAPTION_HEIGHT), SMALLEST_BUTTON, LARGEST_BUTTON) / 2);

/** The button, as large as its space allows, over a line that names the state. */
export function Pedal(props) {
  const face = useButtonFace(props.session);
  const [size, setSize] = useState(0);
  return (
    <View
      style={styles.pedal}
      onLayout={({ nativeEvent: { layout } }) => layout.width && setSize(buttonSize(layout))}
    >
      {size > 0 && <LoopButton face={face} size={size} {...props} />}
      <View style={styles.captionLine}>
        <FixedText style={styles.caption} numberOfLines={2}>
          {props.isEnabled && face.caption}
        </FixedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pedal: { ...centred, flex: 1, marginHorizontal: space.md },
  captionLine: { ...centred, height: CAPTION_HEIGHT },
  caption: { ...type.caption, textAlign: 'center' },
});
