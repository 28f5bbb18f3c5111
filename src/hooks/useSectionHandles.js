import { useDispatch, useSelector } from 'react-redux';

import { MIN_SECTION_MS, SECTION_SNAP_MS } from '../constants/limits.js';
import { useServices } from '../contexts/services.js';
import { placeHandle } from '../lib/looper/section.js';
import { showToast, status } from '../state/slices.js';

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

  const setDragged = (draggedHandle) => dispatch(status.actions.changed({ draggedHandle }));

  return {
    /** The session, with a handle that is being dragged where the finger has it. */
    shown: { ...session, ...useSelector((state) => state.status.draggedHandle) },
    drag: (handle, ms) => setDragged({ [handle]: placeHandle(session, handle, ms) }),
    letGo: () => setDragged(null),
    move,
    nudge: (handle, direction) => move(handle, session[handle] + direction * SECTION_SNAP_MS),
  };
}
