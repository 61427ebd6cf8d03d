const logger = require('firebase-functions/logger');

// A mobile number, a sign-in or start code, or the address that the tests use.
const PERSONAL_DATA = /\b(?:(?:91)?[6-9]\d{9}|\d{6}|\d{4})\b|Flat 402/;

/** Returns the errors logged so far, and marks them as expected. */
function takeLoggedErrors() {
    const errors = logger.error.mock.calls.map(([message, fields]) => ({ message, ...fields }));
    logger.error.mockClear();
    return errors;
}

/**
 * Silences the logger. Jobs log their failures and carry on, so a logged error fails the test.
 * So does personal data in an entry of any severity.
 */
function setUpLogger() {
    const entries = [];
    for (const severity of ['debug', 'log', 'info', 'warn', 'error']) {
        jest.spyOn(logger, severity).mockImplementation((...entry) => entries.push(entry));
    }
    beforeEach(() => {
        logger.warn.mockClear();
    });
    afterEach(() => expect(JSON.stringify(entries.splice(0))).not.toMatch(PERSONAL_DATA));
    afterEach(() => expect(takeLoggedErrors()).toEqual([]));
}

module.exports = { setUpLogger, takeLoggedErrors };
