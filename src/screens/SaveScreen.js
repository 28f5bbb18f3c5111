import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { NameForm } from '../components/library/NameForm.js';
import { Progress } from '../components/Progress.js';
import { SheetCard } from '../components/Sheet.js';
import { useText } from '../contexts/text.js';
import { saveLoop } from '../state/libraryActions.js';

export function SaveScreen({ navigation }) {
  const { t, moment } = useText();
  const dispatch = useDispatch();
  const job = useSelector((state) => state.library.job);
  const [defaultName] = useState(() => t('library.defaultName', { moment: moment(new Date()) }));
  const close = () => navigation.isFocused() && navigation.goBack();
  const save = async (name) => (await dispatch(saveLoop(name))) && close();

  return (
    <SheetCard title={t('library.saveTitle')}>
      <NameForm defaultName={defaultName} action={t('library.save')} onSubmit={save} onCancel={close}>
        {job && <Progress value={job.progress} label={t(`library.${job.kind}`)} />}
      </NameForm>
    </SheetCard>
  );
}
