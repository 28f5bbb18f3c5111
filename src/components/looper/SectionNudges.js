import { StyleSheet, View } from 'react-native';

import { cardSurface, radius, row, space, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { HANDLES, useSectionHandles } from '../../hooks/useSectionHandles.js';
import { FixedText } from '../FixedText.js';
import { Nudge } from '../Nudge.js';

export function SectionNudges({ session }) {
  const { t, hundredths } = useText();
  const { shown, nudge } = useSectionHandles(session);
  return (
    <View style={styles.pair}>
      {HANDLES.map(({ handle, point }) => {
        const onNudge = (direction) => nudge(handle, direction);
        return (
          <View key={handle} style={styles.pill}>
            <Nudge direction={-1} label={t('looper.earlier', { point })} onNudge={onNudge} />
            <View style={styles.overlap}>
              <FixedText style={styles.time} numberOfLines={1}>
                {point} {t('common.seconds', { seconds: hundredths(shown[handle] / 1000) })}
              </FixedText>
            </View>
            <Nudge direction={1} label={t('looper.later', { point })} onNudge={onNudge} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { ...row, gap: space.sm },
  pill: { ...cardSurface, ...row, flex: 1, borderRadius: radius.round },
  // Reaches into the buttons' margins, so that a five-minute time fits a small phone.
  overlap: { flex: 1, marginHorizontal: -12, pointerEvents: 'none' },
  time: { ...type.strong, fontSize: 13, fontVariant: ['tabular-nums'], textAlign: 'center' },
});
