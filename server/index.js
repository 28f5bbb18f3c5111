import { runServer } from './server.js';
import { readSettings, releaseSettings } from './settings.js';
import { createAppleChecker } from './stores/apple.js';
import { createGoogleChecker } from './stores/google.js';

const settings = readSettings(releaseSettings, process.env);

await runServer({
  settings,
  checkers: {
    apple: createAppleChecker({
      rootCertificate: settings.APPLE_ROOT_CERTIFICATE,
      appAppleId: settings.APPLE_APP_ID,
    }),
    google: createGoogleChecker({ serviceAccount: settings.GOOGLE_SERVICE_ACCOUNT }),
  },
});
