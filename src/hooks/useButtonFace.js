import { useSelector } from 'react-redux';

import { COUNT_IN_BEATS } from '../constants/limits.js';
import { useServices } from '../contexts/services.js';
import { useText } from '../contexts/text.js';
import { HOLD_MS } from '../lib/looper/pedal.js';
import { isSounding, overdubObstacle } from '../lib/looper/session.js';
import { usePolled } from './usePolled.js';

// An ordinary tap is over by then, so it never flashes "Stop".
export const HOLD_SHOWS_AFTER_MS = 300;
const POLL_MS = 30;

const NEXT_ACTION = {
  empty: 'record',
  recording: 'play',
  playing: 'overdub',
  overdubbing: 'play',
  stopped: 'resume',
};
const ICONS = { record: 'mic', play: 'play', overdub: 'layers', resume: 'play', stop: 'stop' };

/** What the button shows: `{ label, icon, caption, isHeld }`. */
export function useButtonFace(session) {
  const { t } = useText();
  const { looper } = useServices();
  const holdsAt = useSelector((state) => state.status.holdsAt);
  const hasLingered = () => performance.now() >= holdsAt - HOLD_MS + HOLD_SHOWS_AFTER_MS;
  const isHeld = usePolled(holdsAt, POLL_MS, hasLingered, false) && isSounding(session);
  const countBeatsLeft = () => Math.max(0, Math.ceil((-looper.takeMs() * session.take.countInBpm) / 60_000));
  const beatsLeft = usePolled(session.take?.countInBpm && session.take.id, POLL_MS, countBeatsLeft, 0);

  if (beatsLeft)
    return { label: `${Math.max(1, COUNT_IN_BEATS + 1 - beatsLeft)}`, caption: t('states.countingIn') };
  const action = isHeld ? 'stop' : NEXT_ACTION[session.state];
  const obstacle = action === 'overdub' && overdubObstacle(session);
  return {
    label: t(`button.${obstacle || action}`),
    icon: ICONS[action],
    caption: t(`states.${session.state}`),
    isHeld,
  };
}
