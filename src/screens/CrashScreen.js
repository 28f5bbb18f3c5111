import { reloadAppAsync } from 'expo';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect } from 'react';

import { Signpost } from '../components/Signpost.js';
import { useText } from '../contexts/text.js';

export function CrashScreen() {
  const { t } = useText();
  useEffect(() => hideSplash(), []);
  return (
    <Signpost
      icon="alert"
      title={t('trouble.crashTitle')}
      body={t('trouble.crashBody')}
      action={t('trouble.restart')}
      onAction={() => reloadAppAsync()}
    />
  );
}
