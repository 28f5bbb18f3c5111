import { useEffect, useEffectEvent, useState } from 'react';

import { IconButton } from './IconButton.js';

const REPEAT_AFTER_MS = 350;
const REPEAT_EVERY_MS = 70;

/** A minus or plus button that repeats while held. */
export function Nudge({ direction, onNudge, ...props }) {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeat = useEffectEvent(() => onNudge(direction));

  useEffect(() => {
    if (!isRepeating) return undefined;
    const timer = setInterval(repeat, REPEAT_EVERY_MS);
    return () => clearInterval(timer);
  }, [isRepeating]);

  return (
    <IconButton
      icon={direction < 0 ? 'remove' : 'add'}
      delayLongPress={REPEAT_AFTER_MS}
      onPress={() => onNudge(direction)}
      onLongPress={() => setIsRepeating(true)}
      onPressOut={() => setIsRepeating(false)}
      {...props}
    />
  );
}
