import { useDispatch } from 'react-redux';

import { MIN_SECTION_MS, SECTION_SNAP_MS } from '../constants/limits.js';
import { useServices } from '../contexts/services.js';
import { placeHandle } from '../lib/looper/section.js';
import { showToast } from '../state/slices.js';

export const HANDLES = [
  { handle: 'aMs', point: 'A' },
  { handle: 'bMs', point: 'B' },
];

export function useSectionHandles(session) {
  const { looper } = useServices();
  const dispatch = useDispatch();

  function move(handle, ms) {
    const wanted = { ...session, [handle]: ms };
    if (wanted.bMs - wanted.aMs < MIN_SECTION_MS) dispatch(showToast('notices.sectionTooShort'));
    looper.send({ type: 'setSection', [handle]: placeHandle(session, handle, ms) });
  }

  return { move, nudge: (handle, direction) => move(handle, session[handle] + direction * SECTION_SNAP_MS) };
}
