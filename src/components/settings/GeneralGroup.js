import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { palette } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { usePurchase } from '../../hooks/usePurchase.js';
import { showSheet, showToast } from '../../state/slices.js';
import { Group, Row } from './Group.js';

export function GeneralGroup() {
  const { t } = useText();
  const { purchases } = useServices();
  const dispatch = useDispatch();
  const consent = useSelector((state) => state.consent);
  const restoring = usePurchase((outcome) => dispatch(showToast(`purchase.${outcome}`)));

  return (
    <Group title={t('settings.general')}>
      {consent.required && (
        <Row
          testID="ad-privacy"
          name={t('settings.adPrivacy')}
          value={t(`consent.${consent.status}`)}
          onPress={() => dispatch(showSheet('consent'))}
        />
      )}
      <Row
        name={t('premium.restore')}
        hasRule={consent.required}
        onPress={() => restoring.run(purchases.restore)}
      >
        {restoring.isWaiting && <ActivityIndicator color={palette.secondary} aria-hidden />}
      </Row>
      <Row name={t('settings.language')} value={t('languageName')} hasRule />
    </Group>
  );
}
