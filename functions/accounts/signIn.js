const { getAuth } = require('firebase-admin/auth');
const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { inviteCodeSchema } = require('../domain/inviteCode');
const { LANGUAGES } = require('../domain/languages');
const { oneTimeCodeSchema } = require('../domain/oneTimeCode');
const { mobileSchema } = require('../domain/phone');
const { getRecord, getRef } = require('../runtime/database');
const { createAccount, getPhoneHashRef } = require('./createAccount');
const { sendOneTimeCode, verifyOneTimeCode } = require('./oneTimeCodes');

async function sendSignInCode({ phone, language, inviteCode }, { ipAddress }) {
    // Checked before the SMS, while the user can still correct the invite code.
    if (inviteCode && !(await getRecord(getRef('inviteCodes', inviteCode)))) {
        throw new RequestError('inviteCodeUnknown');
    }
    await sendOneTimeCode({ purpose: 'signIn', phone, language, ipAddress });
}

function getReferralResult(invite, phoneRecord) {
    if (!invite) {
        return null;
    }
    if (!phoneRecord) {
        return 'attached';
    }
    return invite.userId === phoneRecord.userId ? 'selfReferral' : 'numberReused';
}

async function findOrCreateAccount(transaction, { phone, language, inviteCode }) {
    const [phoneRecord, invite] = await Promise.all([
        transaction.get(getPhoneHashRef(phone)),
        inviteCode && transaction.get(getRef('inviteCodes', inviteCode)),
    ]);
    const referral = getReferralResult(invite, phoneRecord);
    const referrerId = referral === 'attached' ? invite.userId : null;
    const userId =
        phoneRecord?.userId ?? createAccount(transaction, { phone, language, referrerId });
    return { userId, referral };
}

async function verifySignInCode(input) {
    const { userId, referral } = await verifyOneTimeCode(
        { purpose: 'signIn', phone: input.phone, code: input.code },
        (transaction) => findOrCreateAccount(transaction, input),
    );
    return { token: await getAuth().createCustomToken(userId), userId, referral };
}

const signInSchema = z.object({
    phone: mobileSchema,
    language: z.enum(LANGUAGES),
    inviteCode: inviteCodeSchema.nullish(),
});

const signInActions = {
    sendSignInCode: { access: 'public', schema: signInSchema, run: sendSignInCode },
    verifySignInCode: {
        access: 'public',
        schema: signInSchema.extend({ code: oneTimeCodeSchema }),
        run: verifySignInCode,
    },
};

module.exports = { signInActions };
