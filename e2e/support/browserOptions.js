const { APP_URL } = require('../../dev/endpoints');
const { findChromium } = require('../../dev/launcher/prerequisites');

const LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: [
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--disable-gpu',
        '--disable-quic',
    ],
};

const PHONE_OPTIONS = {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    reducedMotion: 'reduce',
};

module.exports = { LAUNCH_OPTIONS, PHONE_OPTIONS };
