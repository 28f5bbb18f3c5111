import { DamagedError } from '../lib/storage/pcmFiles.js';
import { library as librarySlice, showToast } from './slices.js';

const { changed } = librarySlice.actions;

export const readLibrary =
  () =>
  (dispatch, _, { library }) =>
    library.list().then(
      (loops) => dispatch(changed({ status: 'ready', loops })),
      () => dispatch(changed({ status: 'unreadable' })),
    );

/** A Premium action that resolves to whether it worked, having told the player if it did not. */
const libraryAction = (failure, work) => async (dispatch, getState, services) => {
  if (!getState().entitlement.premium) return false;
  try {
    await work({ ...services, dispatch, session: getState().session, job: getState().library.job });
    return true;
  } catch (error) {
    const isIndexUnreadable = getState().library.status === 'unreadable';
    dispatch(
      showToast(
        `library.${isIndexUnreadable ? 'unreadable' : error instanceof DamagedError ? 'damaged' : failure}`,
      ),
    );
    return false;
  }
};

async function withProgress(dispatch, kind, work) {
  const report = (progress) => dispatch(changed({ job: { kind, progress } }));
  report(0);
  try {
    return await work(report);
  } finally {
    dispatch(changed({ job: null }));
  }
}

export const saveLoop = (name) =>
  libraryAction('saveFailed', async ({ dispatch, session, library, looper }) => {
    const loops = await withProgress(dispatch, 'saving', (report) => library.save(session, name, report));
    const [saved] = loops;
    dispatch(changed({ status: 'ready', loops }));
    looper.send({ type: 'markSaved', id: saved.id, layerIds: session.undoStack });
    dispatch(showToast('library.saved', { name: saved.name }));
  });

export const loadLoop = (loop) =>
  libraryAction('damaged', async ({ library, looper }) =>
    looper.send({ type: 'load', loop: await library.open(loop) }),
  );

export const renameLoop = ({ id }, name) =>
  libraryAction('changeFailed', async ({ dispatch, library }) =>
    dispatch(changed({ loops: await library.rename(id, name) })),
  );

export const deleteLoop = ({ id }) =>
  libraryAction('changeFailed', async ({ dispatch, library }) =>
    dispatch(changed({ loops: await library.remove(id) })),
  );

export const exportLoop = (loop) =>
  libraryAction('exportFailed', async ({ dispatch, library, share, job }) => {
    // An export replaces the one before, which must first have been handed over.
    if (job?.kind === 'exporting') return;
    await withProgress(dispatch, 'exporting', async (report) => {
      await library.writeMix(loop, report);
      await share(loop.mixPath);
    });
  });
