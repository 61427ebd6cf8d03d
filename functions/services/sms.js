const { createUnconnectedService } = require('../domain/serviceRegistry');

/**
 * SmsService. Indian operators deliver only registered templates, so it takes no free text.
 *
 * send({ to, templateKey, language, variables }) -> void
 *     `to` is an E.164 number, and `templateKey` is a key under `sms` in functions/locales.
 */
const unconnectedSms = createUnconnectedService('sms', ['send']);

module.exports = { unconnectedSms };
