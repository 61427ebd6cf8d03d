const { emulators } = require('../firebase.dev.json');
const { FUNCTIONS_REGION } = require('../functions/domain/region');

const PROJECT_ID = 'demo-sameep';
const LOOPBACK_HOST = '127.0.0.1';
const PORTS = {
    app: 8081,
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    hub: emulators.hub.port,
};
const APP_URL = `http://localhost:${PORTS.app}`;

function getFunctionUrl(functionName, host = LOOPBACK_HOST) {
    return `http://${host}:${PORTS.functions}/${PROJECT_ID}/${FUNCTIONS_REGION}/${functionName}`;
}

module.exports = { APP_URL, LOOPBACK_HOST, PORTS, PROJECT_ID, getFunctionUrl };
