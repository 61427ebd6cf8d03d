const { initializeApp } = require('firebase-admin/app');
const { CALLABLE_ACTIONS, createFunctions } = require('../../functions/createFunctions');
const { PROJECT_ID } = require('../endpoints');
const { createDevCommands } = require('../functions/devTools');
const { createFakeServices } = require('../functions/fakeServices');
const { getStateDirectory } = require('../launcher/paths');
const { setEmulatorEnvironment } = require('./emulatorProject');

function getCallableName(action) {
    return Object.keys(CALLABLE_ACTIONS).find((name) => action in CALLABLE_ACTIONS[name]);
}

/**
 * Loads the real functions into this process, on the fake services and the running Auth and
 * Firestore emulators. Call it once per process. Sample data, tests and the simulation use it.
 */
function createBackend({ clock, projectId = PROJECT_ID }) {
    setEmulatorEnvironment(projectId);
    initializeApp({ projectId });
    const services = createFakeServices({ clock, stateDirectory: getStateDirectory() });
    const functions = createFunctions(services);
    const { advanceClock, runSchedules } = createDevCommands(services, functions);

    /** Calls `action` as `user` ({ id }), or signed out if `user` is null. */
    function callAction(user, action, input = {}, headers = {}) {
        return functions[getCallableName(action)].run({
            auth: user ? { uid: user.id } : undefined,
            data: { action, input },
            rawRequest: { headers },
        });
    }

    return {
        services,
        functions,
        callAction,
        runSchedules,
        advanceClock: (durationMs) => advanceClock({ durationMs }),
    };
}

module.exports = { createBackend, getCallableName };
