const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const DIRECTIONS = { increment: 1, ArrowRight: 1, ArrowUp: 1, decrement: -1, ArrowLeft: -1, ArrowDown: -1 };

/** The props that make a view a slider to screen readers and arrow keys. */
export function adjustable({ label, value, max, text, onNudge }) {
  const nudge = (name) => name in DIRECTIONS && onNudge(DIRECTIONS[name]);
  return {
    accessible: true,
    tabIndex: 0,
    // iOS does not know the role 'slider'.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': max,
    'aria-valuenow': value,
    'aria-valuetext': text,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => nudge(nativeEvent.actionName),
    onKeyDown: ({ key }) => nudge(key),
  };
}
