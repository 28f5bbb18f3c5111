import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { JobProgress } from '../components/library/JobProgress.js';
import { NameForm } from '../components/library/NameForm.js';
import { SheetCard } from '../components/Sheet.js';
import { useText } from '../contexts/text.js';
import { saveLoop } from '../state/libraryActions.js';

export function SaveScreen({ navigation }) {
  const { t, moment } = useText();
  const dispatch = useDispatch();
  const [defaultName] = useState(() => t('library.defaultName', { moment: moment(new Date()) }));
  const close = () => navigation.isFocused() && navigation.goBack();
  const save = async (name) => (await dispatch(saveLoop(name))) && close();

  return (
    <SheetCard title={t('library.saveTitle')}>
      <NameForm defaultName={defaultName} action={t('library.save')} onSubmit={save} onCancel={close}>
        <JobProgress />
      </NameForm>
    </SheetCard>
  );
}
