import de from './de.js';
import en from './en.js';
import ja from './ja.js';

export const TRANSLATIONS = { en, ja, de };
