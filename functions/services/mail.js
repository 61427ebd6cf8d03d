const { createUnconnectedService } = require('../domain/serviceRegistry');

/**
 * MailService.
 *
 * send({ to, templateKey, language, variables }) -> void
 *     `to` is an e-mail address, and `templateKey` is a key under `mail` in functions/locales.
 */
const unconnectedMail = createUnconnectedService('mail', ['send']);

module.exports = { unconnectedMail };
