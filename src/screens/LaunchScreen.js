import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { Signpost } from '../components/Signpost.js';
import { useText } from '../contexts/text.js';

// Most launches are over by then, and a message would only flash.
const SLOW_LAUNCH_MS = 600;
const OBSTACLE_ICONS = { elsewhere: 'copy-outline', insecure: 'lock-open-outline' };

/** Says why the app has not opened yet. */
export function LaunchScreen({ launch }) {
  const { t } = useText();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => {
      setIsSlow(true);
      hideSplash();
    }, SLOW_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);

  if (launch === 'starting') return isSlow && <Signpost icon="infinite" body={t('looper.opening')} />;
  return (
    <Signpost
      icon={OBSTACLE_ICONS[launch]}
      title={t(`trouble.${launch}Title`)}
      body={t(`trouble.${launch}Body`)}
    />
  );
}
