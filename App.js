import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { column, palette } from './src/constants/theme.js';
import { ServicesContext } from './src/contexts/services.js';
import { TextProvider } from './src/contexts/text.js';
import { Root } from './src/navigation/Root.js';
import { CrashScreen } from './src/screens/CrashScreen.js';
import { createRuntime } from './src/state/runtime.js';

/** Builds the app around the services that an entry point hands in. */
export function createApp(services) {
  preventAutoHideAsync();
  const runtime = createRuntime(services);
  runtime.start();

  return function App() {
    return (
      <GestureHandlerRootView style={styles.page}>
        <SafeAreaProvider style={styles.column}>
          <ServicesContext value={runtime}>
            <Provider store={runtime.store}>
              <TextProvider>
                <StatusBar style="light" />
                <ErrorBoundary FallbackComponent={CrashScreen} onError={runtime.looper.enterBackground}>
                  <Root />
                </ErrorBoundary>
              </TextProvider>
            </Provider>
          </ServicesContext>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    );
  };
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.page },
  column: { ...column, backgroundColor: palette.ground, overflow: 'hidden' },
});
