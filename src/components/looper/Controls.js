import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';

import { SPEEDS } from '../../constants/limits.js';
import { cardSurface, centred, palette, radius, row, space, tint, type } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { usePremium, usePremiumGate } from '../../hooks/usePremiumGate.js';
import { isEditable } from '../../lib/looper/session.js';
import { showSheet } from '../../state/slices.js';
import { FixedText } from '../FixedText.js';
import { Icon } from '../Icon.js';
import { Touchable } from '../Touchable.js';

function Chip({ icon, text, isActive, ...props }) {
  return (
    <Touchable style={[styles.chip, text && styles.wide, isActive && styles.active]} {...props}>
      {icon ? (
        <Icon name={icon} />
      ) : (
        <FixedText style={[styles.text, isActive && styles.activeText]}>{text}</FixedText>
      )}
    </Touchable>
  );
}

export function Controls({ session, isNarrow }) {
  const { t, speed: formatSpeed } = useText();
  const { looper } = useServices();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const gate = usePremiumGate();
  const { state, take, redoStack, speed, abEnabled } = session;
  // With no loop yet, a free player's tap still leads to Upgrade.
  const isPremiumOff = usePremium() ? !isEditable(session) : take !== null;
  const nextSpeed = SPEEDS[(SPEEDS.indexOf(speed) + 1) % SPEEDS.length];
  const group = [row, { gap: isNarrow ? space.xs : space.sm }];

  return (
    <View style={[styles.controls, { paddingHorizontal: isNarrow ? space.sm : space.md }]}>
      <View style={group}>
        <Chip
          testID="undo"
          icon="arrow-undo"
          label={t('looper.undo')}
          disabled={state === 'empty'}
          onPress={() => looper.send({ type: 'undo' })}
        />
        <Chip
          testID="redo"
          icon="arrow-redo"
          label={t('looper.redo')}
          disabled={take !== null || !redoStack.length}
          onPress={() => looper.send({ type: 'redo' })}
        />
        <Chip
          testID="clear"
          icon="trash-outline"
          label={t('looper.clear')}
          disabled={!isEditable(session)}
          onPress={() => dispatch(showSheet('clear'))}
        />
      </View>
      <View style={group}>
        <Chip
          testID="speed"
          text={formatSpeed(speed)}
          label={t('looper.speed', { speed: formatSpeed(speed) })}
          isActive={speed !== 1}
          disabled={isPremiumOff}
          onPress={() => gate(() => looper.send({ type: 'setSpeed', speed: nextSpeed }))}
        />
        <Chip
          testID="ab-toggle"
          text="A-B"
          label={t('looper.section')}
          role="switch"
          aria-checked={abEnabled}
          isActive={abEnabled}
          disabled={isPremiumOff}
          onPress={() => gate(() => looper.send({ type: 'toggleSection' }))}
        />
        <Chip
          testID="save"
          icon="bookmark-outline"
          label={t('library.saveTitle')}
          disabled={isPremiumOff}
          onPress={() => gate(() => navigation.navigate('Save'))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { ...row, flex: 1, justifyContent: 'space-between' },
  chip: { ...cardSurface, ...centred, borderRadius: radius.round },
  wide: { minWidth: 53 },
  active: { borderColor: palette.accent, backgroundColor: tint(palette.accent) },
  text: { ...type.strong, fontSize: 14 },
  activeText: { color: palette.accent },
});
