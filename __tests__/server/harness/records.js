const { getFirestore } = require('firebase-admin/firestore');
const {
    getCollection,
    getRecord,
    getRef,
    listRecords,
} = require('../../../functions/runtime/database');

function getDocument(...segments) {
    return getRecord(getRef(...segments));
}

function listDocuments(...segments) {
    return listRecords(getCollection(...segments));
}

async function getStatus(collectionId, id) {
    return (await getDocument(collectionId, id)).status;
}

function getAccount(user) {
    return getDocument('users', user.id, 'private', 'account');
}

function getEarnings(user) {
    return getDocument('users', user.id, 'private', 'earnings');
}

function getContact(taskId) {
    return getDocument('tasks', taskId, 'private', 'contact');
}

async function getStartCode(taskId) {
    return (await getDocument('tasks', taskId, 'private', 'start'))?.code;
}

function listNotices(user, type) {
    return listRecords(getCollection('users', user.id, 'notices').where('type', '==', type));
}

async function listTimelineEvents(taskId) {
    const entries = await listRecords(
        getCollection('tasks', taskId, 'events').orderBy('createdAt'),
    );
    return entries.map(({ event }) => event);
}

function listSentMail() {
    return listDocuments('fakeOutboxes', 'mail', 'sent');
}

/** Writes `count` documents with the same `fields`. */
async function createCopies(collectionId, count, fields, idPrefix = 'copy') {
    const batch = getFirestore().batch();
    for (let index = 0; index < count; index += 1) {
        batch.set(getRef(collectionId, `${idPrefix}${index}`), fields);
    }
    await batch.commit();
}

/** Returns the data of every document under `parent`, by path. */
async function dumpDatabase(parent = getFirestore()) {
    const documents = {};
    for (const collection of await parent.listCollections()) {
        for (const ref of await collection.listDocuments()) {
            documents[ref.path] = await getRecord(ref);
            Object.assign(documents, await dumpDatabase(ref));
        }
    }
    return documents;
}

module.exports = {
    createCopies,
    dumpDatabase,
    getAccount,
    getContact,
    getDocument,
    getEarnings,
    getStartCode,
    getStatus,
    listDocuments,
    listNotices,
    listSentMail,
    listTimelineEvents,
};
