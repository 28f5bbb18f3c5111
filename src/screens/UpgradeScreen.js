import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';

import { Button } from '../components/Button.js';
import { RingedIcon } from '../components/RingedIcon.js';
import { Screen } from '../components/Screen.js';
import { cardSurface, palette, row, space, stateColours, type } from '../constants/theme.js';
import { useServices } from '../contexts/services.js';
import { useText } from '../contexts/text.js';
import { useIsCompact } from '../hooks/useIsCompact.js';
import { usePremium } from '../hooks/usePremiumGate.js';
import { usePurchase } from '../hooks/usePurchase.js';
import { showToast } from '../state/slices.js';

const FEATURES = {
  slow: 'speedometer-outline',
  section: 'repeat',
  length: 'time-outline',
  save: 'bookmark-outline',
  noAds: 'eye-off-outline',
};

function Checkout() {
  const { t } = useText();
  const { purchases } = useServices();
  const [offer, setOffer] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const { isWaiting, run, cancel } = usePurchase(setOutcome);
  const message = !isWaiting && (outcome ?? offer?.problem);

  useEffect(() => {
    if (!offer) purchases.getOffer().then(setOffer);
  }, [offer, purchases]);

  function retry() {
    setOutcome(null);
    setOffer(null);
  }

  return (
    <View style={[styles.checkout, { paddingBottom: space.md + useSafeAreaInsets().bottom }]}>
      {message && (
        <Text role="alert" style={styles.message}>
          {t(`purchase.${message}`)}
        </Text>
      )}
      {offer?.problem === 'offline' ? (
        <Button title={t('common.retry')} fill={palette.accent} onPress={retry} />
      ) : (
        <Button
          testID="buy"
          title={offer?.price ? t('premium.buyFor', offer) : t('premium.buy')}
          fill={palette.accent}
          isBusy={isWaiting || !offer}
          disabled={!offer?.price}
          onPress={() => isWaiting || run(purchases.buy)}
        />
      )}
      {isWaiting ? (
        <Button title={t('common.cancel')} onPress={cancel} />
      ) : (
        <Button title={t('premium.restore')} onPress={() => run(purchases.restore)} />
      )}
    </View>
  );
}

export function UpgradeScreen({ navigation }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const isPremium = usePremium();
  const isCompact = useIsCompact();

  useEffect(() => {
    if (!isPremium) return;
    dispatch(showToast('purchase.unlocked'));
    navigation.goBack();
  }, [dispatch, isPremium, navigation]);

  return (
    <Screen title={t('premium.title')} onBack={navigation.goBack}>
      <ScrollView contentContainerStyle={styles.pitch} tabIndex={0}>
        {!isCompact && <RingedIcon name="infinite" />}
        <Text style={type.paragraph}>{t('premium.tagline')}</Text>
        <View style={[styles.features, isCompact && styles.compact]}>
          {Object.entries(FEATURES).map(([feature, icon]) => (
            <View key={feature} style={styles.feature}>
              <RingedIcon name={icon} size={40} />
              <View style={styles.words}>
                <Text style={type.strong}>{t(`premium.${feature}`)}</Text>
                <Text style={type.caption}>{t(`premium.${feature}Body`)}</Text>
              </View>
            </View>
          ))}
        </View>
      </ScrollView>
      <Checkout />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pitch: { alignItems: 'center', gap: space.md, paddingHorizontal: space.md },
  features: { ...cardSurface, alignSelf: 'stretch', gap: space.lg, padding: space.md },
  compact: { gap: 12 },
  feature: { ...row, gap: 12 },
  words: { flex: 1, gap: 2 },
  checkout: { gap: space.sm, padding: space.md },
  message: { ...type.paragraph, textAlign: 'center', color: stateColours.overdubbing },
});
