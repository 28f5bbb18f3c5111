import de from './de.js';
import en from './en.js';
import es from './es.js';
import fr from './fr.js';
import it from './it.js';
import ja from './ja.js';
import ko from './ko.js';
import pt from './pt.js';
import zhHans from './zh-Hans.js';
import zhHant from './zh-Hant.js';

export const TRANSLATIONS = { en, ja, de, fr, it, es, pt, 'zh-Hans': zhHans, 'zh-Hant': zhHant, ko };
