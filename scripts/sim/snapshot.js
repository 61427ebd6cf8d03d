const { getCurrentStatus } = require('../../dev/functions/fakePayments');
const {
    getCollection,
    getCollectionGroup,
    listRecords,
    toRecord,
} = require('../../functions/runtime/database');

const COLLECTION_IDS = [
    'creditEntries',
    'fakeOrders',
    'fakeTransfers',
    'payments',
    'referrals',
    'supportCases',
    'tasks',
    'transfers',
];

/**
 * Reads the records of COLLECTION_IDS, the users' `accounts` and `earnings`, and the processor's
 * ledger at `nowMs`: `captures` (money in) and `disbursements` (money out or on its way).
 */
async function readSnapshot(nowMs) {
    const [privateDocuments, ...collections] = await Promise.all([
        getCollectionGroup('private').get(),
        ...COLLECTION_IDS.map(async (id) => [id, await listRecords(getCollection(id))]),
    ]);
    const { fakeOrders, fakeTransfers, ...records } = Object.fromEntries(collections);
    const addStatus = (record) => ({ ...record, status: getCurrentStatus(record, nowMs) });
    const listUserDocuments = (documentId) =>
        privateDocuments.docs
            .filter(({ id }) => id === documentId)
            .map((document) => ({ ...toRecord(document), id: document.ref.parent.parent.id }));
    return {
        ...records,
        accounts: listUserDocuments('account'),
        earnings: listUserDocuments('earnings'),
        captures: fakeOrders
            .flatMap(({ attempts }) => attempts.map(addStatus))
            .filter(({ status }) => ['paid', 'charged_back'].includes(status)),
        disbursements: fakeTransfers.map(addStatus).filter(({ status }) => status !== 'failed'),
    };
}

module.exports = { readSnapshot };
