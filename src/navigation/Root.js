import iconFont from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useFonts } from 'expo-font';
import { useLocales } from 'expo-localization';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import { ClearSheet } from '../components/looper/ClearSheet.js';
import { Toast } from '../components/Toast.js';
import { palette } from '../constants/theme.js';
import { useServices } from '../contexts/services.js';
import { useLooperLifecycle } from '../hooks/useLooperLifecycle.js';
import { regionOf } from '../lib/language.js';
import { ConsentSheet } from '../screens/ConsentSheet.js';
import { LaunchScreen } from '../screens/LaunchScreen.js';
import { SaveScreen } from '../screens/SaveScreen.js';
import { UpgradeScreen } from '../screens/UpgradeScreen.js';
import { Tabs } from './Tabs.js';

const { Navigator, Screen } = createNativeStackNavigator();
const { accent, ground, raised, edge, text } = palette;
const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: accent, background: ground, card: raised, border: edge, text },
};
const LISTENING_SCREENS = ['Looper', 'Settings'];
// Contained, so that a toast still shows above it on iOS.
const AS_SHEET = { presentation: 'containedTransparentModal', animation: 'none' };

function Screens() {
  const { looper, ads } = useServices();
  const navigation = useNavigationContainerRef();
  const sheet = useSelector((state) => state.status.sheet);
  const region = regionOf(useLocales());
  useLooperLifecycle();
  useEffect(() => ads.requestConsent(region), [ads, region]);
  useEffect(() => hideSplash(), []);

  function followScreen() {
    const { name } = navigation.getCurrentRoute();
    if (name !== 'Looper') looper.closeTake();
    looper.wantInput(LISTENING_SCREENS.includes(name));
  }

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={followScreen}
      onStateChange={followScreen}
    >
      <Navigator screenOptions={{ headerShown: false }}>
        <Screen name="Tabs" component={Tabs} />
        <Screen name="Upgrade" component={UpgradeScreen} />
        <Screen name="Save" component={SaveScreen} options={AS_SHEET} />
      </Navigator>
      {sheet === 'clear' && <ClearSheet />}
      {sheet === 'consent' && <ConsentSheet />}
      <Toast />
    </NavigationContainer>
  );
}

/** Waits until what is stored has been read, so a Premium player never sees the free tier. */
export function Root() {
  const launch = useSelector((state) => state.status.launch);
  useFonts({ Ionicons: iconFont });
  return launch === 'ready' ? <Screens /> : <LaunchScreen launch={launch} />;
}
