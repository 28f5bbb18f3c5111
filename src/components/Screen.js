import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { centred, palette, space, type } from '../constants/theme.js';
import { useText } from '../contexts/text.js';
import { FixedText } from './FixedText.js';
import { IconButton } from './IconButton.js';

export function Screen({ title, onBack, children }) {
  const { t } = useText();
  return (
    <View style={[styles.screen, { paddingTop: useSafeAreaInsets().top + space.sm }]}>
      {title && (
        <View style={styles.header}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              size={26}
              label={t('common.back')}
              onPress={onBack}
              style={styles.back}
            />
          )}
          <FixedText role="heading" style={type.title}>
            {title}
          </FixedText>
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palette.ground },
  header: { ...centred, height: 56 },
  back: { position: 'absolute', left: space.sm },
});
