import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { palette, row, space } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { useMicrophoneProblem } from '../../hooks/useMicrophoneProblem.js';
import { usePremium, usePremiumGate } from '../../hooks/usePremiumGate.js';
import { measuringOffered } from '../../state/settings.js';
import { status } from '../../state/slices.js';
import { Hint } from '../Hint.js';
import { IconButton } from '../IconButton.js';

function useAdvice({ id, layers }) {
  const { t } = useText();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const gate = usePremiumGate();
  const isPremium = usePremium();
  const problem = useMicrophoneProblem();
  const isAtFreeLimit = useSelector((state) => state.status.loopAtFreeLimit === id);
  const offersMeasuring = useSelector((state) => state.settings.offersMeasuring);

  if (problem) return { icon: 'mic-off-outline', text: problem.body, onPress: problem.onAction };
  if (isAtFreeLimit && layers.length > 0 && !isPremium) {
    const onClose = () => dispatch(status.actions.changed({ loopAtFreeLimit: null }));
    return { icon: 'time-outline', text: t('looper.freeLimitHint'), onPress: () => gate(), onClose };
  }
  if (offersMeasuring && layers.length > 1) {
    const onClose = () => dispatch(measuringOffered());
    const onPress = () => {
      onClose();
      navigation.navigate('Settings');
    };
    return { icon: 'timer-outline', text: t('looper.measureHint'), onPress, onClose };
  }
  return null;
}

/** At most one line of advice, which blocks nothing. */
export function Advice({ session }) {
  const { t } = useText();
  const advice = useAdvice(session);
  if (!advice) return null;
  const { onClose, ...hint } = advice;
  return (
    <View testID="advice" style={styles.advice}>
      <Hint {...hint} />
      {onClose && (
        <IconButton icon="close" colour={palette.secondary} label={t('common.close')} onPress={onClose} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ advice: { ...row, gap: space.xs, paddingLeft: space.sm } });
