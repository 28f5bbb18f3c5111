import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector } from 'react-redux';

import { useServices } from '../contexts/services.js';
import { isRunning } from '../lib/looper/session.js';

/** Stops the looper when the app leaves the screen, and keeps the screen awake while it runs. */
export function useLooperLifecycle() {
  const { looper, keepAwake } = useServices();
  const isAwake = useSelector((state) => isRunning(state.session));

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') looper.enterBackground();
      if (appState === 'active') looper.enterForeground();
    });
    return () => subscription.remove();
  }, [looper]);

  useEffect(() => {
    if (!isAwake) return undefined;
    keepAwake(true);
    return () => void keepAwake(false);
  }, [isAwake, keepAwake]);
}
