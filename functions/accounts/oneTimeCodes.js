const { createHmac } = require('node:crypto');
const logger = require('firebase-functions/logger');
const { RequestError } = require('../domain/RequestError');
const { DAY_MS, MINUTE_MS } = require('../domain/durations');
const { getDayKey } = require('../domain/indiaTime');
const { CODE_LENGTH } = require('../domain/oneTimeCode');
const { queueSupportMail } = require('../notices/supportMail');
const { getCollection, getRef, runTransaction } = require('../runtime/database');
const { createDigitCode } = require('../runtime/randomId');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { addMs, getNow } = require('../runtime/time');
const { getService } = require('../services');

const CODE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_GUESSES_PER_CODE = 5;
const USUAL_DAILY_RECIPIENTS = 2000;

function getKeyedHash(text) {
    return createHmac('sha256', getService('settings').get('HASH_KEY')).update(text).digest('hex');
}

// `purpose` is also the SMS template key: 'signIn' or 'payoutChange'.
function getCodeRef(purpose, phone) {
    return getRef('oneTimeCodes', `${purpose}_${getKeyedHash(phone)}`);
}

async function sendOneTimeCode({ purpose, phone, language, ipAddress }) {
    const code = createDigitCode(CODE_LENGTH);
    await runTransaction(async (transaction) => {
        await consumeRateLimit(transaction, 'codePerPhone', getKeyedHash(phone));
        if (ipAddress) {
            await consumeRateLimit(transaction, 'codePerIpAddress', getKeyedHash(ipAddress));
        }
        transaction.set(getCodeRef(purpose, phone), {
            codeHash: getKeyedHash(`${phone}:${code}`),
            guessCount: 0,
            sentAt: getNow(),
            deleteAt: addMs(getNow(), DAY_MS),
        });
    });
    try {
        await getService('sms').send({
            to: phone,
            templateKey: purpose,
            language,
            variables: { code },
        });
    } catch (error) {
        // A vendor's error message can contain the number, so only the error's name is logged.
        logger.error('SMS send failed', { purpose, errorName: error.name });
        throw error instanceof RequestError ? error : new RequestError('smsFailed');
    }
}

async function findCodeRejection(transaction, { purpose, phone, code }) {
    const codeRef = getCodeRef(purpose, phone);
    const stored = await transaction.get(codeRef);
    if (!stored?.codeHash || getNow() - stored.sentAt >= CODE_LIFETIME_MS) {
        return 'codeExpired';
    }
    if (stored.guessCount >= MAX_GUESSES_PER_CODE) {
        return 'codeLocked';
    }
    await consumeRateLimit(transaction, 'codeGuess', getKeyedHash(phone));
    if (stored.codeHash !== getKeyedHash(`${phone}:${code}`)) {
        transaction.update(codeRef, { guessCount: stored.guessCount + 1 });
        return 'codeWrong';
    }
    transaction.update(codeRef, { codeHash: null });
    return null;
}

/** Consumes a correct code and returns the result of `onVerified`, run in the same transaction. */
async function verifyOneTimeCode(guess, onVerified) {
    const { rejection, result } = await runTransaction(async (transaction) => {
        const reason = await findCodeRejection(transaction, guess);
        return reason ? { rejection: reason } : { result: await onVerified(transaction) };
    });
    // Thrown after the commit, so that the wrong guess is counted.
    if (rejection) {
        throw new RequestError(rejection);
    }
    return result;
}

async function reportUnusualCodeVolume() {
    const now = getNow();
    const recentCodes = getCollection('oneTimeCodes').where('sentAt', '>', addMs(now, -DAY_MS));
    const snapshot = await recentCodes
        .limit(USUAL_DAILY_RECIPIENTS + 1)
        .count()
        .get();
    if (snapshot.data().count > USUAL_DAILY_RECIPIENTS) {
        await runTransaction((transaction) =>
            queueSupportMail(transaction, {
                id: `codeVolume_${getDayKey(now.getTime())}`,
                templateKey: 'unusualCodeVolume',
                variables: { limit: USUAL_DAILY_RECIPIENTS },
            }),
        );
    }
}

module.exports = { getKeyedHash, reportUnusualCodeVolume, sendOneTimeCode, verifyOneTimeCode };
