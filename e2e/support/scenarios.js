const { randomInt } = require('node:crypto');
const { offsetPoint } = require('../../dev/sample/offsetPoint');
const { getRecord, getRef } = require('../../functions/runtime/database');

/** Returns a random location in India, so that Nearby shows only the test's own tasks. */
function createRemoteLocation() {
    return {
        lat: randomInt(2000, 3400) / 100,
        lng: randomInt(7000, 9600) / 100,
        areaNames: { en: 'Testpur' },
    };
}

function moveLocation(location, distanceKm, bearingDegrees = 90) {
    return { ...location, ...offsetPoint(location, distanceKm, bearingDegrees) };
}

function getPositionOptions({ lat, lng }) {
    return { permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } };
}

async function createParties(driver) {
    return {
        poster: await driver.signUp({ name: 'Priya' }),
        helper: await driver.signUp({ name: 'Harish' }),
    };
}

async function createOfferedTask(driver, fields) {
    const { poster, helper } = await createParties(driver);
    const taskId = await driver.postTask(poster, fields);
    await driver.makeOffer(helper, taskId);
    return {
        poster,
        helper,
        taskId,
        chatPath: `/chat/${taskId}/${helper.id}`,
        threadId: `${taskId}_${helper.id}`,
        checkoutPath: `/checkout/${taskId}/${helper.id}`,
    };
}

async function createAssignedJob(driver, fields) {
    const { poster, helper } = await createParties(driver);
    const job = await driver.createJob(poster, helper, fields);
    return { poster, helper, ...job, jobPath: `/job/${job.taskId}` };
}

function readRecord(...segments) {
    return getRecord(getRef(...segments));
}

module.exports = {
    createAssignedJob,
    createOfferedTask,
    createParties,
    createRemoteLocation,
    getPositionOptions,
    moveLocation,
    readRecord,
};
