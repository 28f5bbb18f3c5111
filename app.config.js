import { TRANSLATIONS } from './src/locales/index.js';

const promptIn = ({ microphone }) => ({ NSMicrophoneUsageDescription: microphone.prompt });

/** Adds the languages to app.json, so that the system's own prompt comes from our translations. */
export default ({ config }) => ({
  ...config,
  ios: { ...config.ios, infoPlist: { ...config.ios.infoPlist, ...promptIn(TRANSLATIONS.en) } },
  locales: Object.fromEntries(
    Object.entries(TRANSLATIONS).map(([tag, text]) => [tag, { ios: promptIn(text) }]),
  ),
  plugins: [...config.plugins, ['expo-localization', { supportedLocales: Object.keys(TRANSLATIONS) }]],
});
