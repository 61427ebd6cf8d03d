const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { statementSchema } = require('../domain/eventSchemas');
const { DECISIONS_BY_CASE_KIND } = require('../domain/supportCases');
const {
    IDLE_STATUSES,
    getRestartFields,
    recordArrival,
    updateTransfer,
} = require('../ledger/transfers');
const { closeCase } = require('../notices/supportCases');
const { getRef, runTransaction } = require('../runtime/database');
const { applyTaskEvent } = require('../tasks/applyTaskEvent');
const { addAuditEntry, caseIdSchema, getOpenCase } = require('./caseAccess');
const { hideContent, liftSanction, suspendUser, upholdSanction, warnUser } = require('./sanctions');

function createDisputeHandler(event) {
    return async (transaction, { taskId }, text) => {
        const task = await transaction.get(getRef('tasks', taskId));
        await applyTaskEvent(transaction, task, { event, role: 'support', details: { text } });
    };
}

async function retryTransfer(transaction, { subjectId }) {
    const transfer = await transaction.get(getRef('transfers', subjectId));
    updateTransfer(transaction, transfer, getRestartFields());
}

/** Records that support paid the transfer outside the processor. */
async function settleTransferManually(transaction, { subjectId }) {
    const transfer = await transaction.get(getRef('transfers', subjectId));
    if (!IDLE_STATUSES.includes(transfer.status)) {
        throw new RequestError('transferInProgress');
    }
    updateTransfer(transaction, transfer, { isSettledManually: true });
    await recordArrival(transaction, transfer, null);
}

// Each handler takes (transaction, supportCase, text). 'dismiss' only closes the case.
const DECISION_HANDLERS = {
    release: createDisputeHandler('resolveRelease'),
    refund: createDisputeHandler('resolveRefund'),
    retry: retryTransfer,
    settleManually: settleTransferManually,
    hide: hideContent,
    warn: warnUser,
    suspend: suspendUser,
    restore: liftSanction,
    uphold: upholdSanction,
};

function decideCase({ caseId, decision, text }, { userId }) {
    return runTransaction(async (transaction) => {
        const supportCase = await getOpenCase(transaction, caseId, userId);
        if (!DECISIONS_BY_CASE_KIND[supportCase.kind].includes(decision)) {
            throw new RequestError('notAllowed');
        }
        await DECISION_HANDLERS[decision]?.(transaction, supportCase, text);
        // A retried transfer stays in the queue, with its contact number, until it arrives.
        if (decision !== 'retry') {
            await closeCase(transaction, supportCase.kind, supportCase.subjectId);
        }
        addAuditEntry(transaction, userId, { action: decision, caseId, text });
    });
}

const caseDecisionActions = {
    decideCase: {
        access: 'support',
        schema: z.object({
            caseId: caseIdSchema,
            decision: z.enum(Object.values(DECISIONS_BY_CASE_KIND).flat()),
            text: statementSchema,
        }),
        run: decideCase,
    },
};

module.exports = { caseDecisionActions };
