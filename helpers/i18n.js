import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { DEFAULT_LANGUAGE } from '../functions/domain/languages';
import { formatRupees } from '../functions/domain/money';
import { SERVER_LOCALES } from '../functions/locales';
import en from '../locales/en.json';
import hi from '../locales/hi.json';
import te from '../locales/te.json';

export const LANGUAGE_NAMES = { en: 'English', hi: 'हिन्दी', te: 'తెలుగు' };

export const i18n = createInstance();

i18n.use(initReactI18next).init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    resources: {
        en: { translation: en, ...SERVER_LOCALES.en },
        hi: { translation: hi, ...SERVER_LOCALES.hi },
        te: { translation: te, ...SERVER_LOCALES.te },
    },
    // React renders strings as text, so nothing needs escaping.
    interpolation: { escapeValue: false },
});
i18n.services.formatter.add('rupees', (paise) => formatRupees(paise));

/** Selects the current language from `names` ({ en, hi?, te? }). */
export function getLocalName(names) {
    return names[i18n.language] ?? names.en;
}
