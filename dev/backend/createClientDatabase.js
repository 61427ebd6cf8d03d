const { initializeApp } = require('firebase/app');
const { connectFirestoreEmulator, getFirestore } = require('firebase/firestore');
const { createRandomId } = require('../../functions/runtime/randomId');
const { LOOPBACK_HOST, PORTS, PROJECT_ID } = require('../endpoints');

/** Returns the client SDK's Firestore as `userId`, so that the rules apply. */
function createClientDatabase(userId, projectId = PROJECT_ID) {
    const database = getFirestore(initializeApp({ projectId }, createRandomId()));
    connectFirestoreEmulator(database, LOOPBACK_HOST, PORTS.firestore, {
        mockUserToken: { sub: userId },
    });
    return database;
}

module.exports = { createClientDatabase };
