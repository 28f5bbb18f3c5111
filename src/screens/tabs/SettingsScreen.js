import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '../../components/Screen.js';
import { GeneralGroup } from '../../components/settings/GeneralGroup.js';
import { InputGroup } from '../../components/settings/InputGroup.js';
import { TimingGroup } from '../../components/settings/TimingGroup.js';
import { space } from '../../constants/theme.js';
import { useText } from '../../contexts/text.js';

export function SettingsScreen() {
  const { t } = useText();
  return (
    <Screen title={t('tabs.settings')}>
      <ScrollView contentContainerStyle={styles.groups}>
        <InputGroup />
        <TimingGroup />
        <GeneralGroup />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ groups: { gap: space.md, padding: space.md, paddingTop: space.sm } });
