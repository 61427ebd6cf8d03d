const { findTransition, getEffectiveStatus } = require('../domain/taskStates');
const { getAccountRef, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');

async function canWorkWith(transaction, userId, otherId) {
    const [{ deleted, suspended }, { blockedIds }] = await Promise.all([
        transaction.get(getRef('users', userId)),
        transaction.get(getAccountRef(userId)),
    ]);
    return !deleted && !suspended && !blockedIds.includes(otherId);
}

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
    const [offer, isHelperAvailable, isPosterAvailable] = await Promise.all([
        transaction.get(getRef('offers', terms.offerId)),
        canWorkWith(transaction, terms.helperId, task.posterId),
        canWorkWith(transaction, task.posterId, terms.helperId),
    ]);
    if (offer?.status !== 'pending' || !isHelperAvailable || !isPosterAvailable) {
        return 'offerUnavailable';
    }
    return offer.amountPaise === terms.amountPaise ? null : 'offerChanged';
}

module.exports = { findTermsConflict };
