const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { inviteCodeSchema } = require('../domain/inviteCode');
const { getAccountRef, getRef, runTransaction } = require('../runtime/database');

/** Gives `inviteCode` to the caller, unless the caller already has a code. */
function reserveInviteCode({ inviteCode }, { userId }) {
    const inviteRef = getRef('inviteCodes', inviteCode);
    return runTransaction(async (transaction) => {
        const [account, invite] = await Promise.all([
            transaction.get(getAccountRef(userId)),
            transaction.get(inviteRef),
        ]);
        if (account.inviteCode) {
            return;
        }
        if (invite) {
            throw new RequestError('inviteCodeTaken');
        }
        transaction.set(inviteRef, { userId });
        transaction.update(getAccountRef(userId), { inviteCode });
    });
}

const inviteActions = {
    reserveInviteCode: {
        access: 'active',
        schema: z.object({ inviteCode: inviteCodeSchema }),
        run: reserveInviteCode,
    },
};

module.exports = { inviteActions };
