const { FieldValue } = require('firebase-admin/firestore');
const { getMonthKey, getWeekKey } = require('../domain/indiaTime');
const { getRef } = require('../runtime/database');
const { getNow } = require('../runtime/time');

// Running totals, so that the Earnings screen reads one document for any length of history.
function getEarningsRef(userId) {
    return getRef('users', userId, 'private', 'earnings');
}

function createEarnings(transaction, userId) {
    transaction.set(getEarningsRef(userId), {
        heldPaise: 0,
        owedPaise: 0,
        paidPaise: 0,
        weeks: {},
        months: {},
    });
}

/** Adds each value of `deltas` to the earnings field of the same name. */
function adjustEarnings(transaction, userId, deltas) {
    const increments = Object.entries(deltas).map(([field, delta]) => [
        field,
        FieldValue.increment(delta),
    ]);
    transaction.update(getEarningsRef(userId), Object.fromEntries(increments));
}

function recordRelease(transaction, userId, amountPaise) {
    const nowMs = getNow().getTime();
    adjustEarnings(transaction, userId, {
        heldPaise: -amountPaise,
        owedPaise: amountPaise,
        [`weeks.${getWeekKey(nowMs)}`]: amountPaise,
        [`months.${getMonthKey(nowMs)}`]: amountPaise,
    });
}

module.exports = { adjustEarnings, createEarnings, recordRelease };
