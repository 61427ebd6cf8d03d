const { findTransition, getEffectiveStatus } = require('../domain/taskStates');
const { getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');

/**
 * Returns the reason why an order on `terms` cannot buy anything now, or null. It is checked
 * when the order is made and again when the money arrives.
 */
async function findTermsConflict(transaction, task, terms) {
    if (terms.extraId) {
        const isRequested =
            task.extraId === terms.extraId &&
            task.extraPaise === terms.amountPaise &&
            task.helperId === terms.helperId;
        return isRequested && findTransition(task, 'payExtra', 'system')
            ? null
            : 'extraUnavailable';
    }
    if (getEffectiveStatus(task, getNow()) !== 'open') {
        return 'taskNotOpen';
    }
    if (task.revision !== terms.taskRevision) {
        return 'taskChanged';
    }
    const [offer, ...parties] = await Promise.all([
        transaction.get(getRef('offers', terms.offerId)),
        transaction.get(getRef('users', terms.helperId)),
        transaction.get(getRef('users', task.posterId)),
    ]);
    if (offer?.status !== 'pending' || parties.some((user) => user.deleted || user.suspended)) {
        return 'offerUnavailable';
    }
    return offer.amountPaise === terms.amountPaise ? null : 'offerChanged';
}

module.exports = { findTermsConflict };
