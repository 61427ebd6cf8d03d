const { getAuth } = require('firebase-admin/auth');
const { GrpcStatus } = require('firebase-admin/firestore');
const { HttpsError } = require('firebase-functions/https');
const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { PaymentError } = require('../services/payments');
const { getRecord, getRef } = require('./database');

const STATUS_BY_REASON = {
    signedOut: 'unauthenticated',
    notAllowed: 'permission-denied',
    accountSuspended: 'permission-denied',
    rateLimited: 'resource-exhausted',
    serviceNotConnected: 'unimplemented',
};

// A text cut inside an emoji ends in a lone surrogate, which Firestore rejects as invalid UTF-8.
function replaceLoneSurrogates(input) {
    return JSON.parse(JSON.stringify(input), (key, value) =>
        typeof value === 'string' ? value.toWellFormed() : value,
    );
}

function parseInput(schema, input) {
    const result = schema.safeParse(input, { error: () => 'invalidInput' });
    if (!result.success) {
        const [{ message: reason, path }] = result.error.issues;
        throw new HttpsError('invalid-argument', `Invalid value at "${path.join('.')}"`, {
            reason,
        });
    }
    return result.data;
}

// Unlike getUser, getUsers does not throw for a deleted user.
async function fetchHasSupportRole(userId) {
    const { users } = await getAuth().getUsers([{ uid: userId }]);
    return users[0]?.customClaims?.support === true;
}

/**
 * `access` is 'public' (anyone), 'signedIn' (also a suspended user), 'active' or 'support'.
 * An ID token outlives a deletion, suspension or revoked role, so the current state is read.
 */
async function authoriseCaller(userId, access) {
    if (access === 'public') {
        return;
    }
    if (!userId) {
        throw new RequestError('signedOut');
    }
    const [user, isRoleSufficient] = await Promise.all([
        getRecord(getRef('users', userId)),
        access !== 'support' || fetchHasSupportRole(userId),
    ]);
    if (!user || user.deleted) {
        throw new RequestError('signedOut');
    }
    if (access !== 'signedIn' && user.suspended) {
        throw new RequestError('accountSuspended');
    }
    if (!isRoleSufficient) {
        throw new RequestError('notAllowed');
    }
}

function toHttpsError(error) {
    if (error instanceof RequestError) {
        const status = STATUS_BY_REASON[error.reason] ?? 'failed-precondition';
        return new HttpsError(status, error.message, { reason: error.reason, ...error.values });
    }
    if (error instanceof PaymentError) {
        return new HttpsError('unavailable', `Payment processor call failed as "${error.kind}"`, {
            reason: 'processorUnavailable',
        });
    }
    if (error.code === GrpcStatus.ABORTED) {
        return new HttpsError('aborted', 'Transaction contention', { reason: 'busy' });
    }
    return error;
}

/**
 * Creates the handler of a callable that takes `{ action, input }`. One callable serves a whole
 * subject, which keeps cold starts rare. Each action is `{ access, schema, run(input, caller) }`.
 */
function createActionHandler(actions) {
    const requestSchema = z.object({ action: z.enum(Object.keys(actions)), input: z.unknown() });
    return async (request) => {
        try {
            const { action, input } = parseInput(requestSchema, request.data);
            const { access, schema, run } = actions[action];
            const caller = { userId: request.auth?.uid, ipAddress: getIpAddress(request) };
            await authoriseCaller(caller.userId, access);
            return (await run(replaceLoneSurrogates(parseInput(schema, input)), caller)) ?? {};
        } catch (error) {
            throw toHttpsError(error);
        }
    };
}

// A client can prepend values to this header; Google's front end appends the real address.
function getIpAddress(request) {
    return request.rawRequest.headers['x-forwarded-for']?.split(',').at(-1).trim();
}

module.exports = { createActionHandler };
