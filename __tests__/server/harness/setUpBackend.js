const { deleteApp, getApp } = require('firebase-admin/app');
const { createBackend } = require('../../../dev/backend/createBackend');
const { createDriver } = require('../../../dev/backend/createDriver');
const { clearFirestore } = require('../../../dev/backend/emulatorProject');
const { createMemoryClock } = require('../../../dev/functions/fakeClock');
const { setUpLogger } = require('./logger');
const { listUntranslatedNotices } = require('./noticeTexts');
const { getWorkerProjectId } = require('./projectIds');
const { createScenarios } = require('./scenarios');
const { createTriggers } = require('./triggers');

// Monday 1 March 2027, 09:30 in India.
const START_TIME_MS = Date.UTC(2027, 2, 1, 4);

/**
 * Loads the functions and returns a driver. Each test starts at START_TIME_MS, with no data and
 * with any service method that an earlier test replaced restored. A notice with no text fails
 * the test that wrote it.
 */
function setUpBackend() {
    const projectId = getWorkerProjectId();
    const clock = createMemoryClock();
    const driver = createDriver(createBackend({ clock, projectId }));
    const serviceCopies = Object.values(driver.services).map((service) => [
        service,
        { ...service },
    ]);

    setUpLogger();
    beforeEach(async () => {
        await clearFirestore(projectId);
        serviceCopies.forEach(([service, methods]) => Object.assign(service, methods));
        clock.advance(START_TIME_MS - clock.now());
    });
    afterEach(async () => expect(await listUntranslatedNotices()).toEqual([]));
    afterAll(() => deleteApp(getApp()));
    return { ...driver, ...createScenarios(driver), ...createTriggers(driver), clock };
}

module.exports = { setUpBackend };
