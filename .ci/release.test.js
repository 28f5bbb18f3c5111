// Checks what `npm run build` exported, and what the phone apps would ask for.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { it } from 'node:test';

for (const [platform, adapters] of Object.entries({ ios: 'phone', android: 'phone', web: 'browser' })) {
  it(`the ${platform} bundle has the ${adapters}'s sound device and no stand-in`, () => {
    const folder = `dist/_expo/static/js/${platform}`;
    const sources = readdirSync(folder)
      .filter((name) => name.endsWith('.map'))
      .flatMap((name) => JSON.parse(readFileSync(`${folder}/${name}`, 'utf8')).sources)
      .filter((path) => !path.includes('node_modules'));
    const matching = (pattern) => sources.filter((path) => pattern.test(path));
    assert.deepEqual(matching(/soundDevice/), [`/src/platform/${adapters}/soundDevice.js`]);
    assert.deepEqual(matching(/^\/(dev|test|bench|server)\//), []);
  });
}

const introspected = JSON.parse(execSync('npm run -s expo -- config --type introspect --json'));
const { android, ios } = introspected._internal.modResults;

it('Android asks only for the microphone, the network and billing', () => {
  const asked = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  assert.deepEqual(asked.sort(), ['BILLING', 'INTERNET', 'MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO']);
});

it('iOS asks only for the microphone, and never runs in the background', () => {
  // expo-dev-client strips its own local network prompt from release builds.
  const asked = Object.entries(ios.infoPlist)
    .filter(([key, text]) => /UsageDescription|BackgroundModes/.test(key) && !/^Expo Dev Launcher/.test(text))
    .map(([key]) => key);
  assert.deepEqual(asked, ['NSMicrophoneUsageDescription']);
});
