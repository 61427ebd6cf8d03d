const { z } = require('zod');
const { SUPPORT_QUEUES } = require('../domain/supportCases');
const {
    getAccountRef,
    getCollection,
    getRecord,
    getRef,
    listRecords,
    runTransaction,
} = require('../runtime/database');
const { addAuditEntry, caseIdSchema, getOpenCase } = require('./caseAccess');

const PAGE_SIZE = 20;
const MAX_HISTORY_LENGTH = 100;

// The callable protocol encodes a Date as {}.
function toResponse(record) {
    const fields = Object.entries(record).map(([name, value]) => [
        name,
        value instanceof Date ? value.getTime() : value,
    ]);
    return Object.fromEntries(fields);
}

/** Returns a page of open cases, without those that the caller is a party to. */
async function listCases({ queue, cursor }, { userId }) {
    // A sanction waits for no decision, and a recent one is the likeliest to be lifted.
    const direction = queue === 'sanctions' ? 'desc' : 'asc';
    const query = getCollection('supportCases')
        .where('queue', '==', queue)
        .where('status', '==', 'open')
        .orderBy('createdAt', direction)
        .limit(PAGE_SIZE);
    const cursorSnapshot = cursor && (await getRef('supportCases', cursor).get());
    const [cases] = await Promise.all([
        listRecords(cursorSnapshot?.exists ? query.startAfter(cursorSnapshot) : query),
        runTransaction((transaction) =>
            addAuditEntry(transaction, userId, { action: 'list', queue }),
        ),
    ]);
    return {
        items: cases.filter(({ partyIds }) => !partyIds.includes(userId)).map(toResponse),
        cursor: cases.length === PAGE_SIZE ? cases.at(-1).id : null,
    };
}

async function getParty(userId) {
    const [user, { phone }] = await Promise.all([
        getRecord(getRef('users', userId)),
        getRecord(getAccountRef(userId)),
    ]);
    return { ...toResponse(user), phone };
}

async function fetchOptionalRecord(collectionId, id) {
    return id ? toResponse(await getRecord(getRef(collectionId, id))) : null;
}

async function fetchNewestRecords(collection) {
    const records = await listRecords(
        collection.orderBy('createdAt', 'desc').limit(MAX_HISTORY_LENGTH),
    );
    return records.map(toResponse);
}

/** Returns an open case with its evidence. This is support's only way to read a chat. */
async function getCase({ caseId }, { userId }) {
    const supportCase = await runTransaction((transaction) => {
        addAuditEntry(transaction, userId, { action: 'read', caseId });
        return getOpenCase(transaction, caseId, userId);
    });
    const { kind, subjectId, taskId, threadId, reviewId, partyIds } = supportCase;
    const [task, transfer, review, events, messages, parties] = await Promise.all([
        fetchOptionalRecord('tasks', taskId),
        fetchOptionalRecord('transfers', kind === 'transfer' && subjectId),
        fetchOptionalRecord('reviews', reviewId),
        taskId ? fetchNewestRecords(getCollection('tasks', taskId, 'events')) : [],
        threadId ? fetchNewestRecords(getCollection('threads', threadId, 'messages')) : [],
        Promise.all(partyIds.map(getParty)),
    ]);
    return {
        ...toResponse(supportCase),
        task,
        transfer,
        review,
        events,
        messages: messages.reverse(),
        parties,
    };
}

const caseReadActions = {
    listCases: {
        access: 'support',
        schema: z.object({ queue: z.enum(SUPPORT_QUEUES), cursor: caseIdSchema.nullish() }),
        run: listCases,
    },
    getCase: { access: 'support', schema: z.object({ caseId: caseIdSchema }), run: getCase },
};

module.exports = { caseReadActions };
