import en from './en.js';

export const TRANSLATIONS = { en };
