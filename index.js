import { registerRootComponent } from 'expo';

import { createApp } from './App.js';
import { PremiumBanner } from './src/components/PremiumBanner.js';
import { createVerifier } from './src/lib/premium/verifier.js';
import { platform } from './src/platform';

const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;

registerRootComponent(
  createApp({
    ...platform,
    verify: createVerifier(serverUrl),
    hasServer: Boolean(serverUrl),
    fetchBanner: async () => ({ Banner: PremiumBanner }),
  }),
);
