const { QUEUE_BY_CASE_KIND } = require('../domain/supportCases');
const { getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');
const { queueSupportMail } = require('./supportMail');

function getCaseRef(kind, subjectId) {
    return getRef('supportCases', `${kind}_${subjectId}`);
}

/** `fields` holds `title`, `partyIds` (who may not handle the case) and whatever `kind` needs. */
function createCase(transaction, kind, subjectId, fields) {
    transaction.set(getCaseRef(kind, subjectId), {
        ...fields,
        kind,
        subjectId,
        queue: QUEUE_BY_CASE_KIND[kind],
        status: 'open',
        createdAt: getNow(),
    });
}

/** Creates a case and mails support. A case that is already open only takes the new `fields`. */
async function openCase(transaction, kind, subjectId, fields) {
    const caseRef = getCaseRef(kind, subjectId);
    if ((await transaction.get(caseRef))?.status === 'open') {
        transaction.update(caseRef, fields);
        return;
    }
    createCase(transaction, kind, subjectId, fields);
    await queueSupportMail(transaction, { templateKey: kind, variables: { caseId: caseRef.id } });
}

async function closeCase(transaction, kind, subjectId) {
    const caseRef = getCaseRef(kind, subjectId);
    if (await transaction.get(caseRef)) {
        transaction.update(caseRef, { status: 'closed', contactPhone: null, closedAt: getNow() });
    }
}

module.exports = { closeCase, createCase, getCaseRef, openCase };
