const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { oneTimeCodeSchema } = require('../domain/oneTimeCode');
const { maskPayoutDetails, payoutDetailsSchema } = require('../domain/payoutDetails');
const { restartPayouts } = require('../ledger/transfers');
const { addNotice } = require('../notices/notices');
const { getAccountRef, getRecord, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { getService } = require('../services');
const { isRejection } = require('../services/payments');
const { getKeyedHash, sendOneTimeCode, verifyOneTimeCode } = require('./oneTimeCodes');

const REFERENCE_LENGTH = 24;

async function sendPayoutCode(input, { userId, ipAddress }) {
    const { phone, language } = await getRecord(getAccountRef(userId));
    await sendOneTimeCode({ purpose: 'payoutChange', phone, language, ipAddress });
}

async function savePayee(customer, details) {
    // Derived from the details, so that a retry reuses it without the details being stored.
    const reference = getKeyedHash(JSON.stringify([customer.id, details])).slice(
        0,
        REFERENCE_LENGTH,
    );
    try {
        return await getService('payments').savePayee({ reference, customer, details });
    } catch (error) {
        throw isRejection(error) ? new RequestError('payeeRejected') : error;
    }
}

/** Saves payout details and restarts waiting payouts. Replacing details requires `code`. */
async function savePayoutDetails({ details, code }, { userId }) {
    const { phone, payoutAccountId } = await runTransaction(async (transaction) => {
        await consumeRateLimit(transaction, 'payee', userId);
        return transaction.get(getAccountRef(userId));
    });
    const { payeeId } = await savePayee({ id: userId, phone }, details);
    const payoutLabel = maskPayoutDetails(details);

    async function storePayee(transaction) {
        transaction.update(getAccountRef(userId), { payoutAccountId: payeeId, payoutLabel });
        addNotice(transaction, userId, {
            id: 'payoutDetails',
            type: 'payoutDetailsSaved',
            values: { payoutLabel },
            link: 'payout',
        });
        await restartPayouts(transaction, userId);
    }

    // The same payee again is a retry, which replaces nothing.
    if (!payoutAccountId || payoutAccountId === payeeId) {
        await runTransaction(storePayee);
    } else if (code) {
        await verifyOneTimeCode({ purpose: 'payoutChange', phone, code }, storePayee);
    } else {
        throw new RequestError('codeFormat');
    }
}

// Suspension never takes earned money, so a suspended user can still be paid.
const payoutActions = {
    sendPayoutCode: { access: 'signedIn', schema: z.object({}), run: sendPayoutCode },
    savePayoutDetails: {
        access: 'signedIn',
        schema: z.object({ details: payoutDetailsSchema, code: oneTimeCodeSchema.nullish() }),
        run: savePayoutDetails,
    },
};

module.exports = { payoutActions };
