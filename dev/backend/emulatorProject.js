const { LOOPBACK_HOST, PORTS } = require('../endpoints');

const FIRESTORE_HOST = `${LOOPBACK_HOST}:${PORTS.firestore}`;

/** Points the Admin SDK of this process at `projectId` on the running emulators. */
function setEmulatorEnvironment(projectId) {
    Object.assign(process.env, {
        METADATA_SERVER_DETECTION: 'none',
        GCLOUD_PROJECT: projectId,
        FIRESTORE_EMULATOR_HOST: FIRESTORE_HOST,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${PORTS.auth}`,
    });
}

async function clearFirestore(projectId) {
    const url = `http://${FIRESTORE_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`;
    const response = await fetch(url, { method: 'DELETE' });
    if (!response.ok) {
        throw new Error(`Clearing project "${projectId}" returned status ${response.status}`);
    }
}

module.exports = { clearFirestore, setEmulatorEnvironment };
