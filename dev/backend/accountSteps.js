const { randomInt } = require('node:crypto');
const { getAuth } = require('firebase-admin/auth');
const { createAccount } = require('../../functions/accounts/createAccount');
const { TERMS_VERSION } = require('../../functions/domain/legal');
const { parseMobile } = require('../../functions/domain/phone');
const { getAccountRef, getRef, runTransaction } = require('../../functions/runtime/database');
const { refreshAlertSubscription } = require('../../functions/tasks/alertSubscriptions');
const { AREAS } = require('../sample/areas');

function createPhoneNumber() {
    return `98${randomInt(1e7, 1e8)}`;
}

/** Creates the driver's steps that make users. */
function createAccountSteps({ callAction, services }) {
    async function getLatestCode(phone) {
        const [message] = await services.sms.listSentTo(parseMobile(phone));
        return message?.variables.code;
    }

    /** Signs up and completes Profile Setup. Returns the user: `{ id, phone, name }`. */
    async function signUp({
        phone = createPhoneNumber(),
        name = 'Test User',
        language = 'en',
        skills = [],
        home = AREAS.madhapur,
        inviteCode,
        isSupport = false,
    } = {}) {
        await callAction(null, 'sendSignInCode', { phone, language, inviteCode });
        const code = await getLatestCode(phone);
        const { userId } = await callAction(null, 'verifySignInCode', {
            phone,
            language,
            inviteCode,
            code,
        });
        await getAuth().createUser({ uid: userId });
        await Promise.all([
            getAuth().setCustomUserClaims(userId, isSupport ? { support: true } : null),
            getRef('users', userId).update({ name, skills }),
            getAccountRef(userId).update({
                homeLat: home.lat,
                homeLng: home.lng,
                homeLabel: home.areaNames.en,
                homeNames: home.areaNames,
                termsVersion: TERMS_VERSION,
            }),
        ]);
        if (skills.length > 0) {
            await refreshAlertSubscription(userId);
        }
        return { id: userId, phone, name };
    }

    /** A faster signUp: one write, with no one-time code, no profile and no Auth user. */
    async function createUser({ referrerId = null } = {}) {
        const phone = parseMobile(createPhoneNumber());
        const id = await runTransaction((transaction) =>
            createAccount(transaction, { phone, language: 'en', referrerId }),
        );
        return { id, phone, name: 'Test User' };
    }

    async function createSupportAgent() {
        const agent = await createUser();
        await getAuth().createUser({ uid: agent.id });
        await getAuth().setCustomUserClaims(agent.id, { support: true });
        return agent;
    }

    return { createSupportAgent, createUser, getLatestCode, signUp };
}

module.exports = { createAccountSteps, createPhoneNumber };
