import { StyleSheet, View } from 'react-native';

import { palette, space } from '../constants/theme.js';
import { useText } from '../contexts/text.js';
import { usePremiumGate } from '../hooks/usePremiumGate.js';
import { Hint } from './Hint.js';

/** The only ad there is. */
export function PremiumBanner() {
  const { t } = useText();
  const gate = usePremiumGate();
  return (
    <View style={styles.banner}>
      <Hint icon="speedometer-outline" text={t('premium.banner')} onPress={() => gate()} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flex: 1, paddingHorizontal: space.md, backgroundColor: palette.card },
});
