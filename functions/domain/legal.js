const OPERATOR = require('./operator.json');

// Raising this makes every user accept the texts again.
const TERMS_VERSION = 1;
/** Keys under `legal` in functions/locales. The app and the public pages show the same texts. */
const LEGAL_PAGES = ['terms', 'privacy', 'prohibited', 'deletion'];

module.exports = { LEGAL_PAGES, OPERATOR, TERMS_VERSION };
