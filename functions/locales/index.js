const SERVER_LOCALES = {
    en: require('./en.json'),
    hi: require('./hi.json'),
    te: require('./te.json'),
};

module.exports = { SERVER_LOCALES };
