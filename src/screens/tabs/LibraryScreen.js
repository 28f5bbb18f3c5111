import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { JobProgress } from '../../components/library/JobProgress.js';
import { LoopRow } from '../../components/library/LoopRow.js';
import { LoopSheet } from '../../components/library/LoopSheet.js';
import { Screen } from '../../components/Screen.js';
import { Signpost } from '../../components/Signpost.js';
import { space } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { hasUnsavedWork } from '../../lib/looper/session.js';
import { deleteLoop, exportLoop, loadLoop, readLibrary, renameLoop } from '../../state/libraryActions.js';

export function LibraryScreen({ navigation }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const status = useSelector((state) => state.library.status);
  const loops = useSelector((state) => state.library.loops);
  const isDraftUnsaved = useSelector((state) => hasUnsavedWork(state.session, state.library.loops));
  const [sheet, setSheet] = useState(null);

  async function open(loop) {
    if (await dispatch(loadLoop(loop))) navigation.navigate('Looper');
  }

  function act(action, loop) {
    setSheet(null);
    if (action === 'export') dispatch(exportLoop(loop));
    else if (action !== 'open') setSheet({ step: action, loop });
    else if (isDraftUnsaved) setSheet({ step: 'replace', loop });
    else open(loop);
  }

  function confirm(name) {
    const { step, loop } = sheet;
    setSheet(null);
    if (step === 'replace') open(loop);
    else dispatch(step === 'rename' ? renameLoop(loop, name) : deleteLoop(loop));
  }

  return (
    <Screen title={t('tabs.library')}>
      {status === 'unreadable' && (
        <Signpost
          icon="alert"
          body={t('library.unreadable')}
          action={t('common.retry')}
          onAction={() => dispatch(readLibrary())}
        />
      )}
      {status === 'ready' && !loops.length && <Signpost icon="albums-outline" body={t('library.empty')} />}
      {loops.length > 0 && (
        <FlashList
          // A newly saved loop starts the list afresh, so that it is seen, and read out, first.
          key={loops[0].id}
          data={loops}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <LoopRow loop={item} onAction={act} />}
        />
      )}
      <JobProgress style={styles.progress} />
      {sheet && <LoopSheet {...sheet} onAction={act} onConfirm={confirm} onClose={() => setSheet(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ progress: { padding: space.md } });
