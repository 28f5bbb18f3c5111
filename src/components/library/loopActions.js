import { palette } from '../../constants/theme.js';

export const LOOP_ACTIONS = [
  { action: 'rename', icon: 'pencil', colour: palette.text },
  { action: 'export', icon: 'share-outline', colour: palette.text },
  { action: 'delete', icon: 'trash-outline', colour: palette.danger },
];
