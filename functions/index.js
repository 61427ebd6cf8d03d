const { initializeApp } = require('firebase-admin/app');
const { createFunctions } = require('./createFunctions');
const { unconnectedMail } = require('./services/mail');
const { unconnectedMedia } = require('./services/media');
const { unconnectedPayments } = require('./services/payments');
const { unconnectedPush } = require('./services/push');
const { createDeployedSettings } = require('./services/settings');
const { unconnectedSms } = require('./services/sms');

initializeApp();

module.exports = createFunctions({
    clock: Date,
    settings: createDeployedSettings(),
    payments: unconnectedPayments,
    sms: unconnectedSms,
    mail: unconnectedMail,
    push: unconnectedPush,
    media: unconnectedMedia,
});
