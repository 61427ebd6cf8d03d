const { z } = require('zod');
const {
    getCollection,
    getCollectionGroup,
    getContactRef,
    getRecord,
    getRef,
    listRecords,
    runTransaction,
} = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');

function getExportQueries(userId) {
    return {
        account: getCollection('users', userId, 'private'),
        notices: getCollection('users', userId, 'notices'),
        pushTokens: getCollection('users', userId, 'pushTokens'),
        readMarkers: getCollection('users', userId, 'readMarkers'),
        offers: getCollection('offers').where('helperId', '==', userId),
        threads: getCollection('threads').where('members', 'array-contains', userId),
        messagesSent: getCollectionGroup('messages').where('senderId', '==', userId),
        reports: getCollection('reports').where('reporterId', '==', userId),
        sanctions: getCollection('users', userId, 'sanctions'),
        reviewsWritten: getCollection('reviews').where('fromId', '==', userId),
        reviewsReceived: getCollection('reviews').where('toId', '==', userId),
        payments: getCollection('payments').where('posterId', '==', userId),
        transfers: getCollection('transfers').where('userId', '==', userId),
        creditEntries: getCollection('creditEntries').where('userId', '==', userId),
        referrals: getCollection('referrals').where('referrerId', '==', userId),
        uploads: getCollection('uploads').where('ownerId', '==', userId),
    };
}

async function exportJob(task) {
    return { ...task, events: await listRecords(getCollection('tasks', task.id, 'events')) };
}

// Omits the helper's phone number, which is another user's data.
async function exportPostedTask(task) {
    const { lat, lng, addressText, landmark } = await getRecord(getContactRef(task.id));
    return { ...(await exportJob(task)), address: { lat, lng, addressText, landmark } };
}

/** Returns `{ json }`, the text of everything that is stored about the caller. */
async function exportData(input, { userId }) {
    await runTransaction((transaction) => consumeRateLimit(transaction, 'dataExport', userId));
    const postedTasks = await listRecords(getCollection('tasks').where('posterId', '==', userId));
    const jobs = await listRecords(getCollection('tasks').where('helperId', '==', userId));
    const sections = {
        profile: await getRecord(getRef('users', userId)),
        postedTasks: await Promise.all(postedTasks.map(exportPostedTask)),
        jobs: await Promise.all(jobs.map(exportJob)),
    };
    for (const [name, query] of Object.entries(getExportQueries(userId))) {
        sections[name] = await listRecords(query);
    }
    return { json: JSON.stringify(sections, null, 2) };
}

const exportActions = {
    exportData: { access: 'signedIn', schema: z.object({}), run: exportData },
};

module.exports = { exportActions };
