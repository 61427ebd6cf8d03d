import { getLocales } from 'expo-localization';
import { DEFAULT_LANGUAGE, LANGUAGES } from '../functions/domain/languages';
import { i18n } from '../helpers/i18n';
import { createPersistedStore } from './persistedStore';

function getDeviceLanguage() {
    const languageCodes = getLocales().map(({ languageCode }) => languageCode);
    return languageCodes.find((code) => LANGUAGES.includes(code)) ?? DEFAULT_LANGUAGE;
}

/** The settings of this phone, which outlast a sign-out. */
export const useSettings = createPersistedStore('settings', {
    language: getDeviceLanguage(),
    colourScheme: 'system',
    textScale: 1,
    hasSeenTour: false,
});

function applyLanguage({ language }) {
    if (language !== i18n.language && LANGUAGES.includes(language)) {
        i18n.changeLanguage(language);
    }
}

applyLanguage(useSettings.getState());
useSettings.subscribe(applyLanguage);
