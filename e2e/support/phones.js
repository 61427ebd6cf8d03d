const { deleteApp } = require('firebase/app');
const { signInClient } = require('../../dev/backend/signInClient');
const { APP_URL } = require('../../dev/endpoints');
const { getAccountRef, getRecord, getRef } = require('../../functions/runtime/database');
const { PHONE_OPTIONS } = require('./browserOptions');

const channelUrlsByContext = new WeakMap();

function trackChannels(context) {
    const channelUrls = new Set();
    channelUrlsByContext.set(context, channelUrls);
    context.on('request', (request) => {
        const { origin, pathname, searchParams } = new URL(request.url());
        if (pathname.endsWith('/Listen/channel') && searchParams.has('SID')) {
            channelUrls.add(`${origin}${pathname}?VER=8&SID=${searchParams.get('SID')}`);
        }
    });
}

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
    const context = await browser.newContext({
        ...PHONE_OPTIONS,
        storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
        ...contextOptions,
    });
    trackChannels(context);
    return context;
}

// The emulator evaluates a closed page's listeners on every write until their channel is ended.
async function closePhoneContext(context) {
    await context.close();
    await Promise.all(
        [...channelUrlsByContext.get(context)].map((url) => fetch(`${url}&RID=1&TYPE=terminate`)),
    );
}

module.exports = { closePhoneContext, createPhoneContext };
