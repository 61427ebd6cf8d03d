const logger = require('firebase-functions/logger');
const {
    getAccountRef,
    getCollection,
    getRecord,
    getRef,
    listRecords,
    runTransaction,
} = require('../runtime/database');
const { translateKey } = require('../runtime/translate');
const { getService } = require('../services');
const { getNoticeRef } = require('./notices');

const MAX_DEVICES_PER_USER = 5;

/** Marks the notice as pushed and returns it, or returns null if it needs no push. */
function claimNotice(userId, noticeId) {
    return runTransaction(async (transaction) => {
        const notice = await transaction.get(getNoticeRef(userId, noticeId));
        if (!notice || notice.isPushed) {
            return null;
        }
        transaction.update(getNoticeRef(userId, noticeId), { isPushed: true });
        return notice;
    });
}

async function sendPush(userId, notice, devices) {
    const { language } = await getRecord(getAccountRef(userId));
    const { deadTokens } = await getService('push').send({
        tokens: devices.map(({ token }) => token),
        title: translateKey(language, 'pages:appName'),
        body: translateKey(language, `notices:${notice.type}`, notice.values),
        collapseKey: notice.id,
        data: { userId, link: notice.link },
    });
    const deadDevices = devices.filter(({ token }) => deadTokens.includes(token));
    await Promise.all(
        deadDevices.map(({ id }) => getRef('users', userId, 'pushTokens', id).delete()),
    );
}

/** Pushes a notice at most once. The inbox has it whether or not the push arrives. */
async function pushNotice(userId, noticeId) {
    const devices = await listRecords(
        getCollection('users', userId, 'pushTokens')
            .orderBy('updatedAt', 'desc')
            .limit(MAX_DEVICES_PER_USER),
    );
    const notice = devices.length > 0 && (await claimNotice(userId, noticeId));
    if (!notice) {
        return;
    }
    try {
        await sendPush(userId, notice, devices);
    } catch (error) {
        logger.warn('Push send failed', { userId, noticeId, errorName: error.name });
    }
}

async function handleNoticeWritten({ params: { userId, noticeId }, data: { after } }) {
    if (!after.exists || after.get('isPushed')) {
        return;
    }
    // Checked here, so that a transaction that adds a notice takes no lock on its recipient.
    if ((await getRecord(getRef('users', userId))).deleted) {
        await getNoticeRef(userId, noticeId).delete();
    } else {
        await pushNotice(userId, noticeId);
    }
}

module.exports = { handleNoticeWritten };
