const { initializeApp } = require('firebase/app');
const { connectAuthEmulator, getAuth, signInWithCustomToken } = require('firebase/auth');
const { getAuth: getAdminAuth } = require('firebase-admin/auth');
const { createRandomId } = require('../../functions/runtime/randomId');
const { LOOPBACK_HOST, PORTS, PROJECT_ID } = require('../endpoints');

/** Returns the Auth instance of a new client app in this process, signed in as `user`. */
async function signInClient(user) {
    const auth = getAuth(
        initializeApp({ apiKey: 'emulator', projectId: PROJECT_ID }, createRandomId()),
    );
    connectAuthEmulator(auth, `http://${LOOPBACK_HOST}:${PORTS.auth}`, { disableWarnings: true });
    await signInWithCustomToken(auth, await getAdminAuth().createCustomToken(user.id));
    return auth;
}

module.exports = { signInClient };
