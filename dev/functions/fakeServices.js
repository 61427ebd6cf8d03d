const { APP_URL } = require('../endpoints');
const { createFakeMedia } = require('./fakeMedia');
const { createFakePayments } = require('./fakePayments');
const { createFakePush } = require('./fakePush');
const { createFakeSender } = require('./fakeSender');

const DEV_SETTINGS = {
    HASH_KEY: 'dev-hash-key',
    SUPPORT_EMAIL: 'support@sameep.example',
    APP_URL: `${APP_URL}/`,
    APP_ID: 'app.sameep.dev',
    ANDROID_CERT_SHA256: Array(32).fill('00').join(':'),
    APPLE_TEAM_ID: 'DEVTEAM000',
    PLAY_STORE_URL: 'https://sameep.example/android',
    APP_STORE_URL: 'https://sameep.example/ios',
};

function createFakeServices({ clock, stateDirectory }) {
    return {
        clock,
        settings: { secrets: [], get: (name) => DEV_SETTINGS[name] },
        payments: createFakePayments(clock),
        sms: createFakeSender('sms'),
        mail: createFakeSender('mail'),
        push: createFakePush(),
        media: createFakeMedia(stateDirectory),
    };
}

module.exports = { createFakeServices };
