import { useState } from 'react';
import { StyleSheet, Text, TextInput, View } from 'react-native';

import { palette, radius, space, type } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';
import { isNameTooLong, tidyName } from '../../lib/storage/names.js';
import { SheetChoices } from '../Sheet.js';

// Far past the limit on names, so that a huge paste is cut off before it is counted.
const LONGEST_INPUT = 1000;

/** A blank name gets `defaultName`. */
export function NameForm({ defaultName, action, onSubmit, onCancel, children }) {
  const { t } = useText();
  const [name, setName] = useState(defaultName);
  const [isBusy, setIsBusy] = useState(false);
  const isTooLong = isNameTooLong(name);

  async function submit() {
    if (isTooLong || isBusy) return;
    setIsBusy(true);
    await onSubmit(tidyName(name) || defaultName);
    setIsBusy(false);
  }

  return (
    <>
      <View style={styles.field}>
        <Text style={type.label}>{t('library.name')}</Text>
        <TextInput
          testID="save-name"
          aria-label={t('library.name')}
          value={name}
          onChangeText={setName}
          onSubmitEditing={submit}
          onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && onCancel()}
          maxLength={LONGEST_INPUT}
          returnKeyType="done"
          keyboardAppearance="dark"
          autoFocus
          selectTextOnFocus
          style={[styles.input, isTooLong && styles.invalid]}
        />
        {isTooLong && (
          <Text role="alert" style={styles.error}>
            {t('library.nameTooLong')}
          </Text>
        )}
      </View>
      {children}
      <SheetChoices
        first={{ title: t(isBusy ? 'common.close' : 'common.cancel'), onPress: onCancel }}
        second={{
          testID: 'save-confirm',
          title: action,
          fill: palette.accent,
          disabled: isTooLong,
          isBusy,
          onPress: submit,
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  input: {
    ...type.body,
    fontSize: 16,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.ground,
  },
  invalid: { borderColor: palette.danger },
  error: { ...type.caption, color: palette.danger },
});
