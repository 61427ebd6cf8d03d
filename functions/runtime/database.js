const DataLoader = require('dataloader');
const { GrpcStatus, Timestamp, getFirestore } = require('firebase-admin/firestore');

const PAGE_SIZE = 100;

function getCollection(...segments) {
    return getFirestore().collection(segments.join('/'));
}

function getCollectionGroup(collectionId) {
    return getFirestore().collectionGroup(collectionId);
}

function getRef(...segments) {
    return getFirestore().doc(segments.join('/'));
}

function getAccountRef(userId) {
    return getRef('users', userId, 'private', 'account');
}

function getContactRef(taskId) {
    return getRef('tasks', taskId, 'private', 'contact');
}

/** Returns the fields and id of `snapshot` with Timestamps as Dates, or null if it is missing. */
function toRecord(snapshot) {
    if (!snapshot.exists) {
        return null;
    }
    const fields = Object.entries(snapshot.data()).map(([name, value]) => [
        name,
        value instanceof Timestamp ? value.toDate() : value,
    ]);
    return { ...Object.fromEntries(fields), id: snapshot.id };
}

async function getRecord(ref) {
    return toRecord(await ref.get());
}

async function listRecords(query) {
    return (await query.get()).docs.map(toRecord);
}

/** Yields the results of `query` as arrays of records, reading one page at a time. */
async function* iteratePages(query) {
    let page = await query.limit(PAGE_SIZE).get();
    yield page.docs.map(toRecord);
    while (page.size === PAGE_SIZE) {
        page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
        yield page.docs.map(toRecord);
    }
}

async function forEachRecord(query, handleRecord) {
    for await (const records of iteratePages(query)) {
        for (const record of records) {
            await handleRecord(record);
        }
    }
}

// The SDK resends a query that contention aborted, which then fails on the closed transaction.
// Restoring ABORTED lets the SDK rerun the transaction, as it does after any other contention.
function rethrowQueryError(error) {
    if (error.message.includes('Transaction is invalid or closed')) {
        error.code = GrpcStatus.ABORTED;
    }
    throw error;
}

/**
 * Runs `callback` in a transaction. Firestore requires all reads before any write, so writes are
 * buffered until `callback` resolves; a read does not see the buffered writes.
 */
function runTransaction(callback) {
    return getFirestore().runTransaction(async (transaction) => {
        const writes = [];
        // Concurrent reads share one round trip, and a document is fetched once.
        const documentLoader = new DataLoader((refs) => transaction.getAll(...refs), {
            cacheKeyFn: (ref) => ref.path,
        });
        const runQuery = (query) => transaction.get(query).catch(rethrowQueryError);
        const result = await callback({
            get: async (ref) => toRecord(await documentLoader.load(ref)),
            list: async (query) => (await runQuery(query)).docs.map(toRecord),
            count: async (query) => (await runQuery(query.count())).data().count,
            set: (ref, fields) => writes.push(() => transaction.set(ref, fields)),
            update: (ref, fields) => writes.push(() => transaction.update(ref, fields)),
            delete: (ref) => writes.push(() => transaction.delete(ref)),
        });
        writes.forEach((write) => write());
        return result;
    });
}

module.exports = {
    PAGE_SIZE,
    forEachRecord,
    getAccountRef,
    getCollection,
    getCollectionGroup,
    getContactRef,
    getRecord,
    getRef,
    listRecords,
    runTransaction,
    toRecord,
};
