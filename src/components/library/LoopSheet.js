import { StyleSheet, Text, View } from 'react-native';

import { row, space, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { Button } from '../Button.js';
import { Icon } from '../Icon.js';
import { Confirmation, Sheet } from '../Sheet.js';
import { Touchable } from '../Touchable.js';
import { LOOP_ACTIONS } from './loopActions.js';
import { NameForm } from './NameForm.js';

/**
 * A loop's menu and the questions that follow from it: `step` is 'menu', 'rename', 'delete' or
 * 'replace'. They share one sheet because iOS cannot present a modal while another is leaving.
 */
export function LoopSheet({ step, loop, onAction, onConfirm, onClose }) {
  const { t } = useText();

  if (step === 'menu') {
    return (
      <Sheet title={loop.name} onClose={onClose}>
        <View>
          {LOOP_ACTIONS.map(({ action, icon, colour }) => (
            <Touchable key={action} style={styles.item} onPress={() => onAction(action, loop)}>
              <Icon name={icon} colour={colour} />
              <Text style={[type.body, { color: colour }]}>{t(`library.${action}`)}</Text>
            </Touchable>
          ))}
        </View>
        <Button title={t('common.cancel')} onPress={onClose} />
      </Sheet>
    );
  }
  if (step === 'rename') {
    return (
      <Sheet title={t('library.rename')} onClose={onClose} onBackdrop={null}>
        <NameForm
          defaultName={loop.name}
          action={t('library.save')}
          onSubmit={onConfirm}
          onCancel={onClose}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`library.${step}Title`, { name: loop.name })}
      body={t(`library.${step}Body`)}
      onClose={onClose}
    >
      <Confirmation action={t(`library.${step}`)} onCancel={onClose} onConfirm={() => onConfirm()} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ item: { ...row, gap: space.md, minHeight: 52 } });
