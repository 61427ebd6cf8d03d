const { defineSecret, defineString } = require('firebase-functions/params');

const SECRET_NAMES = ['HASH_KEY'];
const SETTING_NAMES = [
    'SUPPORT_EMAIL',
    'APP_URL',
    'APP_ID',
    'ANDROID_CERT_SHA256',
    'APPLE_TEAM_ID',
    'PLAY_STORE_URL',
    'APP_STORE_URL',
];

/**
 * Creates the Settings service from the deployed parameters; docs/going-live.md describes each.
 *
 * get(name) -> string
 * secrets: the secret parameters to bind to each function.
 */
function createDeployedSettings() {
    const secrets = SECRET_NAMES.map((name) => defineSecret(name));
    const parameters = [...secrets, ...SETTING_NAMES.map((name) => defineString(name))];
    return {
        secrets,
        get: (name) => parameters.find((parameter) => parameter.name === name).value(),
    };
}

module.exports = { SECRET_NAMES, SETTING_NAMES, createDeployedSettings };
