import { useDispatch } from 'react-redux';

import { Sheet, SheetChoices } from '../components/Sheet.js';
import { useServices } from '../contexts/services.js';
import { useText } from '../contexts/text.js';
import { showSheet } from '../state/slices.js';

/** Closing it without choosing changes nothing. */
export function ConsentSheet() {
  const { t } = useText();
  const { ads } = useServices();
  const dispatch = useDispatch();
  const close = () => dispatch(showSheet(null));

  function choose(status) {
    ads.setStatus(status);
    close();
  }

  return (
    <Sheet title={t('consent.title')} body={t('consent.body')} onClose={close}>
      <SheetChoices
        first={{ testID: 'consent-refuse', title: t('consent.refuse'), onPress: () => choose('denied') }}
        second={{ testID: 'consent-accept', title: t('consent.accept'), onPress: () => choose('granted') }}
      />
    </Sheet>
  );
}
