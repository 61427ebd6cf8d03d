const { deleteApp } = require('firebase/app');
const { signInClient } = require('../../dev/backend/signInClient');
const { APP_URL } = require('../../dev/endpoints');
const { getAccountRef, getRecord, getRef } = require('../../functions/runtime/database');
const { PHONE_OPTIONS } = require('./browserOptions');

async function createAuthEntry(user) {
    const auth = await signInClient(user);
    const entry = {
        name: `firebase:authUser:${auth.config.apiKey}:[DEFAULT]`,
        value: JSON.stringify(auth.currentUser),
    };
    await deleteApp(auth.app);
    return entry;
}

function createStoreEntry(name, state) {
    return { name: `sameep.${name}`, value: JSON.stringify({ version: 1, state }) };
}

async function createSessionEntry({ id: userId }) {
    const profile = await getRecord(getRef('users', userId));
    return createStoreEntry('session', {
        userId,
        profile: { ...profile, createdAt: profile.createdAt.getTime() },
        account: await getRecord(getAccountRef(userId)),
    });
}

/** Creates a browser context like a phone with `settings`, on which `user`, if any, is signed in. */
async function createPhoneContext(browser, { user, settings = {}, ...contextOptions }) {
    const localStorage = [
        createStoreEntry('settings', { hasSeenTour: true, ...settings }),
        ...(user ? [await createAuthEntry(user), await createSessionEntry(user)] : []),
    ];
    return browser.newContext({
        ...PHONE_OPTIONS,
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
        ...contextOptions,
    });
}

module.exports = { createPhoneContext };
