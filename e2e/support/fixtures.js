const { setTimeout: sleep } = require('node:timers/promises');
const { expect, test: baseTest } = require('@playwright/test');
const { createBackend } = require('../../dev/backend/createBackend');
const { createDriver } = require('../../dev/backend/createDriver');
const { PORTS } = require('../../dev/endpoints');
const { createFileClock } = require('../../dev/functions/fakeClock');
const { DEFAULT_FAULTS, setFaults } = require('../../dev/functions/faults');
const { getStateDirectory } = require('../../dev/launcher/paths');
const { getCollection, getRef, listRecords } = require('../../functions/runtime/database');
const { createPhoneContext } = require('./phones');

const SIGN_OUT_DELAY_MS = 400;

// Chromium logs every refused or dropped request, and Firestore logs going offline. Tests cause
// both on purpose, and neither comes from the app's code.
function isTransportLog(message) {
    const text = message.text();
    const isBackendRequest = !message.location().url.includes(`:${PORTS.app}/`);
    return (
        (text.startsWith('Failed to load resource') &&
            (isBackendRequest || text.includes('ERR_INTERNET_DISCONNECTED'))) ||
        text.includes('Could not reach Cloud Firestore backend')
    );
}

// The emulator keeps a closed page's listeners and reruns their queries on every write, which
// slows each later test. Marking the users as deleted signs the pages out and ends the listeners.
async function signOutAllUsers() {
    const users = await listRecords(getCollection('users').where('deleted', '==', false));
    await Promise.all(users.map(({ id }) => getRef('users', id).update({ deleted: true })));
    await sleep(SIGN_OUT_DELAY_MS);
}

const test = baseTest.extend({
    /** Sets up data through the real handlers; see dev/backend/createDriver.js. */
    driver: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from the pattern
        async ({}, provide) => {
            await provide(
                createDriver(createBackend({ clock: createFileClock(getStateDirectory()) }), {
                    runsTriggers: false,
                }),
            );
        },
        { scope: 'worker' },
    ],

    /** Opens the app on a new phone and returns its page. A console error fails the test. */
    async openApp({ browser, driver }, provide, testInfo) {
        const contexts = [];
        const consoleErrors = [];
        await setFaults(DEFAULT_FAULTS);
        await provide(async ({ path = '/', ...phoneOptions } = {}) => {
            const context = await createPhoneContext(browser, phoneOptions);
            contexts.push(context);
            context.on('weberror', (webError) => consoleErrors.push(webError.error().stack));
            context.on('console', (message) => {
                if (message.type() === 'error' && !isTransportLog(message)) {
                    consoleErrors.push(message.text());
                }
            });
            const page = await context.newPage();
            // The app's clock is right once the dev entry has fetched the fake clock's offset.
            await Promise.all([page.waitForResponse('**/devTools'), page.goto(path)]);
            return page;
        });
        const errorsDuringTest = [...consoleErrors];
        // The screenshot tours share the sample users.
        if (testInfo.project.name === 'e2e') {
            await signOutAllUsers();
        }
        await Promise.all(contexts.map((context) => context.close()));
        expect(errorsDuringTest).toEqual([]);
    },
});

module.exports = { expect, test };
