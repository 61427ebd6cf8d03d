// Function discovery runs with an empty environment, and would otherwise query the metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

const { initializeApp } = require('firebase-admin/app');
const { onCall, onRequest } = require('firebase-functions/https');
const { createFunctions } = require('../../functions/createFunctions');
const { FUNCTIONS_REGION } = require('../../functions/domain/region');
const { getRef, runTransaction } = require('../../functions/runtime/database');
const { getStateDirectory } = require('../launcher/paths');
const { createDevCommands } = require('./devTools');
const { createFileClock } = require('./fakeClock');
const { createFakeServices } = require('./fakeServices');

initializeApp();

const region = FUNCTIONS_REGION;
const stateDirectory = getStateDirectory();
const services = createFakeServices({ clock: createFileClock(stateDirectory), stateDirectory });
const functions = createFunctions(services);
const devCommands = createDevCommands(services, functions);

module.exports = {
    ...functions,
    devTools: onCall({ region }, ({ data }) => devCommands[data.command](data.input)),
    fakeMedia: onRequest({ region, cors: true }, services.media.app),
    // The bare one-transaction callable that bench/ compares the others with.
    benchBaseline: onCall({ region }, ({ auth }) =>
        runTransaction(async (transaction) => {
            const counter = await transaction.get(getRef('fakeCounters', auth.uid));
            transaction.set(getRef('fakeCounters', auth.uid), { count: (counter?.count ?? 0) + 1 });
        }),
    ),
};
