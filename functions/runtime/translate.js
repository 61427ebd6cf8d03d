const i18next = require('i18next');
const { DEFAULT_LANGUAGE } = require('../domain/languages');
const { formatRupees } = require('../domain/money');
const { SERVER_LOCALES } = require('../locales');

const i18n = i18next.createInstance();
i18n.init({
    resources: SERVER_LOCALES,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // The page template escapes; SMS, mail and push texts are plain text.
    interpolation: { escapeValue: false },
});
i18n.services.formatter.add('rupees', (paise) => formatRupees(paise));

/** Returns the text of `key` ("namespace:key" in functions/locales) in `language`. */
function translateKey(language, key, values = {}) {
    return i18n.t(key, { ...values, lng: language });
}

module.exports = { translateKey };
