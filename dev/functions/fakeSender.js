const { SERVER_LOCALES } = require('../../functions/locales');
const { getCollection, listRecords } = require('../../functions/runtime/database');
const { translateKey } = require('../../functions/runtime/translate');

const LISTED_MESSAGE_COUNT = 5;

/** Creates a fake SmsService (`channel` 'sms') or MailService ('mail') that stores its messages. */
function createFakeSender(channel) {
    const getOutbox = () => getCollection('fakeOutboxes', channel, 'sent');
    return {
        async send({ to, templateKey, language, variables }) {
            if (!SERVER_LOCALES.en[channel][templateKey]) {
                throw new Error(
                    `templateKey "${templateKey}" is not a registered ${channel} template`,
                );
            }
            const text = translateKey(language, `${channel}:${templateKey}`, variables);
            await getOutbox().add({ to, templateKey, variables, text, sentAtMs: Date.now() });
        },
        listLatest() {
            return listRecords(getOutbox().orderBy('sentAtMs', 'desc').limit(LISTED_MESSAGE_COUNT));
        },
        /** Returns the messages sent to `to`, newest first. */
        async listSentTo(to) {
            const messages = await listRecords(getOutbox().where('to', '==', to));
            return messages.sort((first, second) => second.sentAtMs - first.sentAtMs);
        },
    };
}

module.exports = { createFakeSender };
