import { useIsFocused } from '@react-navigation/native';
import { Text } from 'react-native';
import { useSelector } from 'react-redux';

import { palette, stateColours, type } from '../../constants/theme.js';
import { useServices } from '../../contexts/services.js';
import { useText } from '../../contexts/text.js';
import { useMicrophoneProblem } from '../../hooks/useMicrophoneProblem.js';
import { usePolled } from '../../hooks/usePolled.js';
import { Button } from '../Button.js';
import { Meter } from '../Meter.js';
import { Detail, Group, Row } from './Group.js';

const METER_MS = 60;
const METER_RANGE_DB = 60;
const HOT_LEVEL = 0.9;

function LevelMeter() {
  const { t } = useText();
  const level = usePolled(useIsFocused(), METER_MS, useServices().looper.inputLevel, 0);
  const value = Math.max(0, 1 + (20 * Math.log10(level)) / METER_RANGE_DB);
  return (
    <Meter
      value={value}
      label={t('settings.level')}
      colour={level > HOT_LEVEL ? palette.danger : stateColours.playing}
    />
  );
}

export function InputGroup() {
  const { t } = useText();
  const { looper } = useServices();
  const problem = useMicrophoneProblem();
  const isOn = useSelector((state) => state.status.microphone === 'on');
  const device = useSelector((state) => state.settings.lastInputDevice);

  return (
    <Group title={t('settings.input')}>
      <Row
        name={t('settings.microphone')}
        value={isOn ? device || t('settings.defaultInput') : t('settings.inputOff')}
      />
      <Detail>
        {problem && <Text style={type.caption}>{problem.body}</Text>}
        {isOn ? (
          <LevelMeter />
        ) : (
          <Button
            title={problem?.action ?? t('settings.turnOn')}
            onPress={problem?.onAction ?? looper.acquireMicrophone}
          />
        )}
      </Detail>
    </Group>
  );
}
