// The release app, with stand-ins for the store and the banner. docs/development.md lists the switches.
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';

import { createApp } from '../App.js';
import { createVerifier } from '../src/lib/premium/verifier.js';
import { platform } from '../src/platform';
import { createFakeBanners } from './banner.fake.js';
import { createFakeBilling } from './billing.fake.js';
import { withDemoInput } from './demoInput.js';

const switches = new URLSearchParams(globalThis.location?.search);
const devMachine = Constants.expoConfig.hostUri?.split(':')[0] ?? 'localhost';
const billing = createFakeBilling({ outcome: switches.get('billing'), storage: platform.records });
const banners = createFakeBanners(switches.get('banner'));
globalThis.standIns = { billing, banners };

registerRootComponent(
  createApp({
    ...(switches.get('input') === 'demo' ? withDemoInput(platform) : platform),
    billing,
    verify: createVerifier(`http://${devMachine}:${switches.get('server') ?? 8787}`),
    fetchBanner: banners.fetchBanner,
  }),
);
