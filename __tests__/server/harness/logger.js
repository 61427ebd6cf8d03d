const logger = require('firebase-functions/logger');

/** Returns the errors logged so far, and marks them as expected. */
function takeLoggedErrors() {
    const errors = logger.error.mock.calls.map(([message, fields]) => ({ message, ...fields }));
    logger.error.mockClear();
    return errors;
}

/** Silences the logger. Jobs log their failures and carry on, so a logged error fails the test. */
function setUpLogger() {
    jest.spyOn(logger, 'warn').mockImplementation();
    jest.spyOn(logger, 'error').mockImplementation();
    afterEach(() => expect(takeLoggedErrors()).toEqual([]));
}

module.exports = { setUpLogger, takeLoggedErrors };
