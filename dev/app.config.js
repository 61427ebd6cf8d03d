const path = require('node:path');
const { expo: rootConfig } = require('../app.json');

// Asset paths are relative to the project, which here is one directory below the root.
const config = JSON.parse(JSON.stringify(rootConfig), (key, value) =>
    typeof value === 'string' && value.startsWith('./') ? path.join(__dirname, '..', value) : value,
);

// Expo joins a locale's path to the project even if it is absolute, so the texts are inlined.
const locales = Object.fromEntries(
    Object.entries(config.locales).map(([language, filePath]) => [language, require(filePath)]),
);

module.exports = {
    ...config,
    locales,
    ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
    android: { ...config.android, package: `${config.android.package}.dev` },
};
