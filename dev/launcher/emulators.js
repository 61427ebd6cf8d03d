const { createWriteStream, mkdirSync, rmSync } = require('node:fs');
const path = require('node:path');
const { createInterface } = require('node:readline');
const { LOOPBACK_HOST, PORTS, PROJECT_ID } = require('../endpoints');
const { OUTPUT_DIRECTORY, ROOT_DIRECTORY, getStateDirectory } = require('./paths');
const { assertEmulatorTools, assertPortFree } = require('./prerequisites');
const { SetupError, startProcess } = require('./processes');

const ALL_EMULATORS = ['auth', 'firestore', 'functions'];
const EMULATOR_ENV = {
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    // Without a cap, the emulator starts one process for each concurrent call.
    FUNCTIONS_EMULATOR_PARALLEL: '4',
};

function getEmulatorLogPath() {
    return path.relative(ROOT_DIRECTORY, path.join(getStateDirectory(), 'emulators.log'));
}

function waitUntilReady({ child, exitCode }) {
    return new Promise((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
            if (line.includes('All emulators ready')) {
                resolve();
            } else if (line.includes('Failed to load function definition')) {
                reject(
                    new SetupError(`The functions failed to load. See ${getEmulatorLogPath()}.`),
                );
            }
        });
        exitCode.then(() =>
            reject(new SetupError(`The emulators exited. See ${getEmulatorLogPath()}.`)),
        );
    });
}

/** Starts the emulators and resolves with their process handle once they accept requests. */
async function startEmulators({
    names = ALL_EMULATORS,
    configPath = 'firebase.dev.json',
    extraArgs = [],
}) {
    assertEmulatorTools();
    for (const name of [...names, 'hub']) {
        await assertPortFree(PORTS[name], `${name} emulator`);
    }
    mkdirSync(getStateDirectory(), { recursive: true });
    const args = ['--config', configPath, '--project', PROJECT_ID, '--only', names.join(',')];
    const emulators = startProcess('firebase', ['emulators:start', ...args, ...extraArgs], {
        env: EMULATOR_ENV,
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const log = createWriteStream(path.resolve(ROOT_DIRECTORY, getEmulatorLogPath()));
    emulators.child.stdout.pipe(log, { end: false });
    emulators.child.stderr.pipe(log, { end: false });
    await waitUntilReady(emulators);
    return emulators;
}

/** Starts the emulators with no data, in a state directory apart from that of `npm run dev`. */
function startEmptyEmulators(runName, names) {
    process.env.SAMEEP_STATE_DIRECTORY = path.join(OUTPUT_DIRECTORY, runName);
    rmSync(getStateDirectory(), { recursive: true, force: true });
    return startEmulators({ names });
}

/** Runs `callback` while the Functions emulator ignores Firestore writes. */
async function runWithoutTriggers(callback) {
    const hubUrl = `http://${LOOPBACK_HOST}:${PORTS.hub}/functions`;
    await fetch(`${hubUrl}/disableBackgroundTriggers`, { method: 'PUT' });
    try {
        return await callback();
    } finally {
        await fetch(`${hubUrl}/enableBackgroundTriggers`, { method: 'PUT' });
    }
}

module.exports = { getEmulatorLogPath, runWithoutTriggers, startEmptyEmulators, startEmulators };
