const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { getRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');

const caseIdSchema = z.string().regex(/^[a-z]+_\w{1,200}$/);

function addAuditEntry(transaction, agentId, fields) {
    transaction.set(getRef('auditLog', createRandomId()), {
        agentId,
        ...fields,
        createdAt: getNow(),
    });
}

/** Returns the case if it is open and `agentId` is not one of its parties. */
async function getOpenCase(transaction, caseId, agentId) {
    const supportCase = await transaction.get(getRef('supportCases', caseId));
    if (supportCase?.status !== 'open') {
        throw new RequestError('caseClosed');
    }
    if (supportCase.partyIds.includes(agentId)) {
        throw new RequestError('ownCase');
    }
    return supportCase;
}

module.exports = { addAuditEntry, caseIdSchema, getOpenCase };
