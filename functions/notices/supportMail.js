const { DAY_MS } = require('../domain/durations');
const { DEFAULT_LANGUAGE } = require('../domain/languages');
const { getRecord, getRef } = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { createRandomId } = require('../runtime/randomId');
const { addMs, getNow } = require('../runtime/time');
const { getService } = require('../services');

// Longer than the month over which a fixed id suppresses repeats.
const SENT_MAIL_LIFETIME_MS = 40 * DAY_MS;

/** Queues a mail to support. A mail with a fixed `id` is queued once. */
async function queueSupportMail(transaction, { id, templateKey, variables }) {
    const mailRef = getRef('supportMail', id ?? createRandomId());
    if (id && (await transaction.get(mailRef))) {
        return;
    }
    transaction.set(mailRef, { templateKey, variables, sendAt: getNow() });
}

async function sendMail(mailId) {
    const mailRef = getRef('supportMail', mailId);
    const { templateKey, variables, sendAt } = await getRecord(mailRef);
    if (!sendAt) {
        return;
    }
    const to = getService('settings').get('SUPPORT_EMAIL');
    await getService('mail').send({ to, templateKey, language: DEFAULT_LANGUAGE, variables });
    await mailRef.update({ sendAt: null, deleteAt: addMs(getNow(), SENT_MAIL_LIFETIME_MS) });
}

const sendSupportMail = createDueJob('supportMail', 'sendAt', sendMail);

module.exports = { queueSupportMail, sendSupportMail };
