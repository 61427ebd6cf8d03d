const { expect, test: baseTest } = require('@playwright/test');
const { createBackend } = require('../../dev/backend/createBackend');
const { createDriver } = require('../../dev/backend/createDriver');
const { PORTS } = require('../../dev/endpoints');
const { createFileClock } = require('../../dev/functions/fakeClock');
const { DEFAULT_FAULTS, setFaults } = require('../../dev/functions/faults');
const { getStateDirectory } = require('../../dev/launcher/paths');
const { closePhoneContext, createPhoneContext } = require('./phones');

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
    async openApp({ browser, driver }, provide) {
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
        await Promise.all(contexts.map(closePhoneContext));
        expect(consoleErrors).toEqual([]);
    },
});

module.exports = { expect, test };
