import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, Switch, Text, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { MAX_LATENCY_MS } from '../../constants/limits.js';
import { palette, row, stateColours, TOUCH_TARGET, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { countInChosen, latencyChosen, measureLatency } from '../../state/settings.js';
import { adjustable } from '../adjustable.js';
import { Button } from '../Button.js';
import { Nudge } from '../Nudge.js';
import { Detail, Group, Row } from './Group.js';

function Measure() {
  const { t } = useText();
  const dispatch = useDispatch();
  const [{ isMeasuring, latencyMs, problem }, setResult] = useState({});

  async function measure() {
    if (isMeasuring) return;
    setResult({ isMeasuring: true });
    setResult(await dispatch(measureLatency()));
  }

  // A microphone that would not open is explained in the Input group.
  const isUnsure = problem && problem !== 'noMicrophone';
  const [message, color] = isUnsure
    ? [problem, stateColours.overdubbing]
    : latencyMs === undefined
      ? ['measureCaption', palette.secondary]
      : ['measured', stateColours.playing];

  return (
    <>
      <Button
        testID="measure-latency"
        title={t(isMeasuring ? 'settings.measuring' : 'settings.measure')}
        isBusy={isMeasuring}
        onPress={measure}
      />
      <Text aria-live="polite" style={[type.caption, { color }]}>
        {t(`settings.${message}`, { ms: latencyMs })}
      </Text>
    </>
  );
}

export function TimingGroup() {
  const { t } = useText();
  const dispatch = useDispatch();
  const { latencyMs, countIn } = useSelector((state) => state.settings);
  const [label, text] = [t('settings.latency'), t('settings.milliseconds', { ms: latencyMs })];
  const choose = (ms) => ms !== latencyMs && dispatch(latencyChosen(ms));
  const onNudge = (direction) => choose(latencyMs + direction);

  return (
    <Group title={t('settings.timing')}>
      <Row name={label} value={text} valueID="latency-value" />
      <Detail>
        <View style={row}>
          <Nudge direction={-1} label={t('settings.lessLatency')} onNudge={onNudge} />
          <View
            style={styles.track}
            {...adjustable({ label, text, value: latencyMs, max: MAX_LATENCY_MS, onNudge })}
          >
            <View aria-hidden>
              <Slider
                value={latencyMs}
                maximumValue={MAX_LATENCY_MS}
                step={1}
                onValueChange={choose}
                minimumTrackTintColor={palette.accent}
                maximumTrackTintColor={palette.outline}
                thumbTintColor={palette.text}
                style={styles.slider}
              />
            </View>
          </View>
          <Nudge direction={1} label={t('settings.moreLatency')} onNudge={onNudge} />
        </View>
        <Measure />
      </Detail>
      <Row
        name={t('settings.countIn')}
        hasRule
        testID="count-in"
        role="switch"
        aria-checked={countIn}
        onPress={() => dispatch(countInChosen(!countIn))}
      >
        <View aria-hidden inert style={styles.untouchable}>
          <Switch
            value={countIn}
            trackColor={{ false: palette.outline, true: palette.accent }}
            thumbColor={palette.text}
            activeThumbColor={palette.text}
          />
        </View>
      </Row>
    </Group>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1 },
  slider: { height: TOUCH_TARGET },
  untouchable: { pointerEvents: 'none' },
});
