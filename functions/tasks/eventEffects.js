const { HOUR_MS } = require('../domain/durations');
const { getAccountRef, getContactRef } = require('../runtime/database');
const { addMs, getNow } = require('../runtime/time');

const AUTO_COMPLETE_DELAY_MS = 72 * HOUR_MS;

async function assignHelper(transaction, task, { payment }) {
    const [posterAccount, helperAccount] = await Promise.all([
        transaction.get(getAccountRef(task.posterId)),
        transaction.get(getAccountRef(payment.helperId)),
    ]);
    transaction.update(getContactRef(task.id), {
        posterPhone: posterAccount.phone,
        helperPhone: helperAccount.phone,
    });
    return {
        helperId: payment.helperId,
        assignedOfferId: payment.offerId,
        agreedPaise: payment.amountPaise,
    };
}

function addStatement(transaction, task, { role }) {
    return { statementRoles: [...task.statementRoles, role] };
}

/**
 * What an event does beyond its row in TASK_TRANSITIONS. Each effect takes
 * (transaction, task, request) and returns the task fields that it changes.
 */
const EVENT_EFFECTS = {
    edit: (transaction, task, { content }) => ({ ...content, revision: task.revision + 1 }),
    assign: assignHelper,
    markDone: () => ({ autoCompleteAt: addMs(getNow(), AUTO_COMPLETE_DELAY_MS) }),
    raiseIssue: addStatement,
    answerIssue: addStatement,
};

module.exports = { EVENT_EFFECTS };
