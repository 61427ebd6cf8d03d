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
const MAX_TIMELINE_ENTRIES = 50;

// The callable protocol encodes a Date as {}.
function toResponse(record) {
    const fields = Object.entries(record).map(([name, value]) => [
        name,
        value instanceof Date ? value.getTime() : value,
    ]);
    return Object.fromEntries(fields);
}

/** Returns a page of open cases, oldest first, without those that the caller is a party to. */
async function listCases({ queue, cursor }, { userId }) {
    const query = getCollection('supportCases')
        .where('queue', '==', queue)
        .where('status', '==', 'open')
        .orderBy('createdAt')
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

async function getCase({ caseId }, { userId }) {
    const supportCase = await runTransaction((transaction) => {
        addAuditEntry(transaction, userId, { action: 'read', caseId });
        return getOpenCase(transaction, caseId, userId);
    });
    const { kind, subjectId, taskId, partyIds } = supportCase;
    const [task, events, parties, transfer] = await Promise.all([
        getRecord(getRef('tasks', taskId)),
        listRecords(
            getCollection('tasks', taskId, 'events')
                .orderBy('createdAt', 'desc')
                .limit(MAX_TIMELINE_ENTRIES),
        ),
        Promise.all(partyIds.map(getParty)),
        kind === 'transfer' ? getRecord(getRef('transfers', subjectId)) : null,
    ]);
    return {
        ...toResponse(supportCase),
        task: toResponse(task),
        events: events.map(toResponse),
        parties,
        transfer: transfer && toResponse(transfer),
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
