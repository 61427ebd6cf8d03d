const { FieldValue } = require('firebase-admin/firestore');
const { getAccountRef, getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');

/** Changes a credit balance together with its entry. `refId` is the referral or payment. */
function addCreditEntry(transaction, { userId, delta, reason, refId }) {
    transaction.set(getRef('creditEntries', `${reason}_${refId}`), {
        userId,
        delta,
        reason,
        refId,
        createdAt: getNow(),
    });
    transaction.update(getAccountRef(userId), { credits: FieldValue.increment(delta) });
}

module.exports = { addCreditEntry };
