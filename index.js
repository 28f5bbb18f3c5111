import { registerRootComponent } from 'expo';

import { createApp } from './App.js';
import { PremiumBanner } from './src/components/PremiumBanner.js';
import { createVerifier } from './src/lib/premium/verifier.js';
import { platform } from './src/platform';

registerRootComponent(
  createApp({
    ...platform,
    verify: createVerifier(process.env.EXPO_PUBLIC_SERVER_URL),
    fetchBanner: async () => ({ Banner: PremiumBanner }),
  }),
);
