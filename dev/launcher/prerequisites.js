const { spawnSync } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const which = require('which');
const { SetupError } = require('./processes');

function assertEmulatorTools() {
    // macOS has a `java` stub even without a runtime, so the command is run, not looked up.
    if (spawnSync('java', ['-version']).status !== 0) {
        throw new SetupError('Java is not on PATH. The Firestore emulator needs Java 17 or later.');
    }
    if (!which.sync('firebase', { nothrow: true })) {
        throw new SetupError(
            'The Firebase CLI is not on PATH. Get it with: npm install -g firebase-tools@14',
        );
    }
}

async function assertPortFree(port, serviceName) {
    const socket = net.connect({ port, host: 'localhost', autoSelectFamily: true });
    const isInUse = await once(socket, 'connect').then(
        () => true,
        () => false,
    );
    socket.destroy();
    if (isInUse) {
        throw new SetupError(
            `Port ${port} (${serviceName}) is in use. Stop the process that listens on it.`,
        );
    }
}

function findChromium() {
    // The headless shell opens a new context much faster than the full browser.
    const candidates = [
        process.env.CHROMIUM_PATH,
        'chromium-headless-shell',
        'chromium',
        'chromium-browser',
        'google-chrome',
    ];
    const executablePath = candidates
        .map((name) => name && which.sync(name, { nothrow: true }))
        .find(Boolean);
    if (!executablePath) {
        throw new SetupError(
            'Chromium is not on PATH. Add it, or set CHROMIUM_PATH to its executable.',
        );
    }
    return executablePath;
}

module.exports = { assertEmulatorTools, assertPortFree, findChromium };
