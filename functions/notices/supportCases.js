const { QUEUE_BY_CASE_KIND } = require('../domain/supportCases');
const { getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { queueSupportMail } = require('./supportMail');

function getCaseRef(kind, subjectId) {
    return getRef('supportCases', `${kind}_${subjectId}`);
}

/**
 * Puts a subject in support's queue and mails support; an open case only takes the new fields.
 * `fields` holds `title`, `partyIds` (who may not handle it) and whatever the kind needs.
 */
async function openCase(transaction, kind, subjectId, fields) {
    const caseRef = getCaseRef(kind, subjectId);
    if ((await transaction.get(caseRef))?.status === 'open') {
        transaction.update(caseRef, fields);
        return;
    }
    transaction.set(caseRef, {
        ...fields,
        kind,
        subjectId,
        queue: QUEUE_BY_CASE_KIND[kind],
        status: 'open',
        createdAt: getNow(),
    });
    await queueSupportMail(transaction, { templateKey: kind, variables: { caseId: caseRef.id } });
}

async function closeCase(transaction, kind, subjectId) {
    const caseRef = getCaseRef(kind, subjectId);
    if (await transaction.get(caseRef)) {
        transaction.update(caseRef, { status: 'closed', contactPhone: null, closedAt: getNow() });
    }
}

module.exports = { closeCase, openCase };
