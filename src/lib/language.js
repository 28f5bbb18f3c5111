import { I18n } from 'i18n-js';

import { TRANSLATIONS } from '../locales/index.js';

const TRADITIONAL_REGIONS = ['tw', 'hk', 'mo'];

/** Our language for a tag such as `de-AT` or `zh-Hant-HK`, or null if we have none. */
function languageOf(tag) {
  const [language, ...subtags] = tag.toLowerCase().split(/[-_]/);
  if (language !== 'zh') return language in TRANSLATIONS ? language : null;
  const isTraditional =
    subtags.includes('hant') ||
    (!subtags.includes('hans') && subtags.some((s) => TRADITIONAL_REGIONS.includes(s)));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

// A language picked for this app alone can come without a region, so later entries count too.
export const regionOf = (locales) =>
  locales.find(({ regionCode }) => regionCode)?.regionCode.toUpperCase() ?? null;

/** Words, numbers and dates for the device's first locale. */
export function createText([{ languageTag }]) {
  const language = languageOf(languageTag) ?? 'en';
  const formatTag = languageOf(languageTag) ? languageTag.match(/^[\w-]+/)[0].replaceAll('_', '-') : language;
  const i18n = new I18n(TRANSLATIONS, { locale: language, defaultLocale: 'en', enableFallback: true });
  const decimals = (minimumFractionDigits, maximumFractionDigits) =>
    new Intl.NumberFormat(formatTag, { minimumFractionDigits, maximumFractionDigits }).format;
  const date = (options) =>
    new Intl.DateTimeFormat(formatTag, { day: 'numeric', month: 'short', ...options }).format;
  const [ratio, thisYear, otherYear] = [decimals(1, 2), date(), date({ year: 'numeric' })];
  const speed = (value) => `${ratio(value)}x`;
  const speeds = { fullSpeed: speed(1), halfSpeed: speed(0.5) };

  return {
    language,
    t: (key, values) => i18n.t(key, { ...speeds, ...values }),
    tenths: decimals(1, 1),
    hundredths: decimals(2, 2),
    speed,
    day: (when) => (when.getFullYear() === new Date().getFullYear() ? thisYear : otherYear)(when),
    moment: date({ hour: 'numeric', minute: '2-digit' }),
  };
}
