const LANGUAGES = ['en', 'hi', 'te'];
const DEFAULT_LANGUAGE = 'en';

module.exports = { DEFAULT_LANGUAGE, LANGUAGES };
