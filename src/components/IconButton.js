import { centred } from '../constants/theme.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

export function IconButton({ icon, size, colour, style, ...props }) {
  return (
    <Touchable style={[centred, style]} {...props}>
      <Icon name={icon} size={size} colour={colour} />
    </Touchable>
  );
}
