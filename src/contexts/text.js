import { useLocales } from 'expo-localization';
import { createContext, use, useEffect, useMemo } from 'react';

import { createText } from '../lib/language.js';
import { useServices } from './services.js';

const TextContext = createContext(null);

export function TextProvider({ children }) {
  const { declareLanguage } = useServices();
  const locales = useLocales();
  const text = useMemo(() => createText(locales), [locales]);
  useEffect(() => void declareLanguage(text.language), [declareLanguage, text]);
  return <TextContext value={text}>{children}</TextContext>;
}

/** `t`, and the number and date formats of the device's language. */
export const useText = () => use(TextContext);
