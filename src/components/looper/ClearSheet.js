import { useDispatch } from 'react-redux';

import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { showSheet } from '../../state/slices.js';
import { Confirmation, Sheet } from '../Sheet.js';

export function ClearSheet() {
  const { t } = useText();
  const { looper } = useServices();
  const dispatch = useDispatch();
  const close = () => dispatch(showSheet(null));

  function clear() {
    looper.send({ type: 'clear' });
    close();
  }

  return (
    <Sheet title={t('looper.clearTitle')} body={t('looper.clearBody')} onClose={close}>
      <Confirmation action={t('looper.clear')} onCancel={close} onConfirm={clear} />
    </Sheet>
  );
}
