import { StyleSheet, View } from 'react-native';

import { loopLimitMs } from '../../constants/limits.js';
import { palette, space, type } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { usePolled } from '../../hooks/usePolled.js';
import { usePremium } from '../../hooks/usePremiumGate.js';
import { bpmOf } from '../../lib/looper/session.js';
import { FixedText } from '../FixedText.js';

const TIMER_MS = 100;

function Figure({ value, outOf, label, testID, style }) {
  return (
    <View accessible style={[styles.figure, style]}>
      <View style={styles.value}>
        <FixedText testID={testID} style={type.figure}>
          {value}
        </FixedText>
        {outOf && <FixedText style={styles.outOf}>/ {outOf}</FixedText>}
      </View>
      <FixedText style={type.label} numberOfLines={1}>
        {label}
      </FixedText>
    </View>
  );
}

export function Figures({ session }) {
  const { t, tenths } = useText();
  const { looper } = useServices();
  const limitSeconds = loopLimitMs(usePremium()) / 1000;
  const { state, take, layers, lengthMs, speed } = session;
  const ms = usePolled(
    state === 'recording' && take.id,
    TIMER_MS,
    () => Math.max(0, looper.takeMs()),
    lengthMs,
  );
  const bpm = layers.length > 0 && bpmOf(session);

  return (
    <View style={styles.figures}>
      <Figure
        testID="loop-seconds"
        value={tenths(ms / 1000)}
        outOf={!layers.length && limitSeconds}
        label={t('looper.seconds')}
        style={styles.seconds}
      />
      <Figure testID="layer-count" value={layers.length} label={t('looper.layers')} />
      <Figure testID="bpm" value={bpm ? Math.round(bpm * speed) : '–'} label={t('looper.bpm')} />
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row' },
  figure: { flex: 1, alignItems: 'center', borderLeftWidth: 1, borderColor: palette.edge },
  seconds: { minWidth: 108, borderLeftWidth: 0 },
  value: { flexDirection: 'row', alignItems: 'baseline', gap: space.xs },
  outOf: { ...type.caption, fontWeight: '700', color: palette.muted },
});
