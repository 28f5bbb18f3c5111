import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { cardSurface, centred, fill, palette, space, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { FixedText } from '../FixedText.js';
import { Icon } from '../Icon.js';
import { Progress } from '../Progress.js';
import { Figures } from './Figures.js';
import { Waveform } from './Waveform.js';

function Opening() {
  const { t } = useText();
  const progress = useSelector((state) => state.status.progress);
  return progress !== null && <Progress value={progress} label={t('looper.opening')} style={styles.cover} />;
}

export function LoopCard({ session, place, isCompact }) {
  const { t } = useText();
  return (
    <View style={[styles.card, isCompact && styles.compact]}>
      <View style={styles.display}>
        <Waveform session={session} place={place} />
        {session.state === 'empty' && (
          <View style={styles.cover}>
            {!isCompact && <Icon name="pulse" size={30} colour={palette.accent} />}
            <FixedText style={type.strong}>{t('looper.emptyTitle')}</FixedText>
            <FixedText style={styles.advice}>{t('looper.emptyBody')}</FixedText>
          </View>
        )}
        <Opening />
      </View>
      <Figures session={session} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...cardSurface, flex: 1, gap: 12, padding: space.md },
  compact: { gap: space.sm, paddingVertical: space.sm },
  display: { flex: 1 },
  cover: { ...fill, ...centred, gap: space.xs, backgroundColor: palette.card },
  advice: { ...type.caption, maxWidth: 250, textAlign: 'center' },
});
