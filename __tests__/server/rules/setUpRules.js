const { readFileSync } = require('node:fs');
const path = require('node:path');
const { initializeTestEnvironment } = require('@firebase/rules-unit-testing');
const { deleteApp, initializeApp } = require('firebase/app');
const {
    connectFirestoreEmulator,
    doc,
    getFirestore,
    setLogLevel,
    writeBatch,
} = require('firebase/firestore');
const { LOOPBACK_HOST, PORTS } = require('../../../dev/endpoints');
const { ROOT_DIRECTORY } = require('../../../dev/launcher/paths');
const { USER_IDS, createDocuments } = require('./fixtures');

/** Loads firestore.rules into a project of its own. Each test starts from the fixtures. */
function setUpRules(projectId = `demo-rules-${process.env.JEST_WORKER_ID}`) {
    const clients = {};
    const adminClient = getFirestore(initializeApp({ projectId }, 'admin'));
    // The emulator applies no rules to this token.
    connectFirestoreEmulator(adminClient, LOOPBACK_HOST, PORTS.firestore, {
        mockUserToken: 'owner',
    });
    let environment;
    let overrides = {};
    // Most tests write nothing, so the fixtures are restored only after one that did.
    let isModified = true;

    /** Merges `documents` (fields by path) into the data, bypassing the rules. */
    function mergeDocuments(documents) {
        isModified = true;
        const batch = writeBatch(adminClient);
        for (const [documentPath, fields] of Object.entries(documents)) {
            batch.set(doc(adminClient, documentPath), fields, { merge: true });
        }
        return batch.commit();
    }

    /** Merges `documents` into the fixtures of each test in the enclosing describe block. */
    function overrideFixtures(documents) {
        beforeAll(() => {
            overrides = documents;
            isModified = true;
        });
        afterAll(() => {
            overrides = {};
            isModified = true;
        });
    }

    /** `actor` is one of USER_IDS, 'signedOut' or 'unknown', whose token has no profile. */
    async function isAllowed(actor, request) {
        try {
            const snapshot = await request(clients[actor]);
            isModified ||= !snapshot;
            return true;
        } catch (error) {
            if (error.code !== 'permission-denied') {
                throw error;
            }
            return false;
        }
    }

    /** Sends `request` as each actor, `expectedActors` last so that their writes affect no other. */
    async function expectAllowedOnlyFor(expectedActors, request) {
        const otherActors = Object.keys(clients).filter((actor) => !expectedActors.includes(actor));
        const allowedActors = [];
        for (const actors of [otherActors, expectedActors]) {
            const results = await Promise.all(actors.map((actor) => isAllowed(actor, request)));
            allowedActors.push(...actors.filter((actor, index) => results[index]));
        }
        expect(allowedActors).toEqual(expectedActors);
    }

    beforeAll(async () => {
        setLogLevel('silent');
        const rules = readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8');
        environment = await initializeTestEnvironment({
            projectId,
            firestore: { rules, host: LOOPBACK_HOST, port: PORTS.firestore },
        });
        clients.signedOut = environment.unauthenticatedContext().firestore();
        for (const userId of [...USER_IDS, 'unknown']) {
            clients[userId] = environment
                .authenticatedContext(userId, { support: userId === 'agent' })
                .firestore();
        }
    });
    beforeEach(async () => {
        if (isModified) {
            await environment.clearFirestore();
            await mergeDocuments(createDocuments());
            await mergeDocuments(overrides);
            isModified = false;
        }
    });
    afterAll(() => Promise.all([environment.cleanup(), deleteApp(adminClient.app)]));
    return { expectAllowedOnlyFor, isAllowed, mergeDocuments, overrideFixtures };
}

module.exports = { setUpRules };
