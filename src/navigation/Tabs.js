import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon.js';
import { fill, palette } from '../constants/theme.js';
import { useText } from '../contexts/text.js';
import { usePremiumGate } from '../hooks/usePremiumGate.js';
import { LibraryScreen } from '../screens/tabs/LibraryScreen.js';
import { LooperScreen } from '../screens/tabs/LooperScreen.js';
import { SettingsScreen } from '../screens/tabs/SettingsScreen.js';

const { Navigator, Screen } = createBottomTabNavigator();
// Labels clip at the default height.
const BAR_HEIGHT = 58;

export function Tabs() {
  const { t } = useText();
  const gate = usePremiumGate();

  const tab = (name, icon) => ({
    title: t(`tabs.${name}`),
    tabBarButtonTestID: `tab-${name}`,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? icon : `${icon}-outline`} size={24} colour={color} />
    ),
  });
  const gated = ({ navigation, route }) => ({
    tabPress(event) {
      event.preventDefault();
      gate(() => navigation.navigate(route.name));
    },
  });

  return (
    // In a browser, Tab would otherwise reach the controls under the Save sheet.
    <View inert={!useIsFocused()} style={fill}>
      <Navigator
        screenOptions={{
          headerShown: false,
          tabBarLabelPosition: 'below-icon',
          tabBarInactiveTintColor: palette.secondary,
          tabBarAllowFontScaling: false,
          tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, lineHeight: 15, fontWeight: '700' },
          tabBarStyle: { height: BAR_HEIGHT + useSafeAreaInsets().bottom },
        }}
      >
        <Screen name="Looper" component={LooperScreen} options={tab('looper', 'infinite')} />
        <Screen
          name="Library"
          component={LibraryScreen}
          options={tab('library', 'albums')}
          listeners={gated}
        />
        <Screen name="Settings" component={SettingsScreen} options={tab('settings', 'settings')} />
      </Navigator>
    </View>
  );
}
