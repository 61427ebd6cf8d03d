const { existsSync, rmSync, utimesSync, watch, writeFileSync } = require('node:fs');
const { networkInterfaces } = require('node:os');
const path = require('node:path');
const { setTimeout: sleep } = require('node:timers/promises');
const { parseArgs } = require('node:util');
const devConfig = require('../firebase.dev.json');
const { callDevTools } = require('./devToolsClient');
const { APP_URL, PORTS } = require('./endpoints');
const { getEmulatorLogPath, runWithoutTriggers, startEmulators } = require('./launcher/emulators');
const { EXPO_ENV } = require('./launcher/expo');
const { ROOT_DIRECTORY, getStateDirectory } = require('./launcher/paths');
const { assertPortFree } = require('./launcher/prerequisites');
const { SetupError, runScript, startProcess } = require('./launcher/processes');
const { FEATURED_ACCOUNTS } = require('./sample/people');
const { seedSampleData } = require('./sample/seed');

const SCHEDULE_INTERVAL_MS = 5000;
const EXPORT_DIRECTORY = path.join(getStateDirectory(), 'export');
const SEED_MARKER_PATH = path.join(getStateDirectory(), 'seeded');

/** Writes a Firebase config that listens on every interface, and returns its path. */
function writeLanConfig() {
    const config = structuredClone(devConfig);
    for (const name of ['auth', 'firestore', 'functions']) {
        config.emulators[name].host = '0.0.0.0';
    }
    const configPath = path.join(ROOT_DIRECTORY, 'firebase.lan.json');
    writeFileSync(configPath, JSON.stringify(config));
    return configPath;
}

// The emulator watches only dev/functions.
function reloadOnFunctionsChange() {
    watch(path.join(ROOT_DIRECTORY, 'functions'), { recursive: true }, () => {
        utimesSync(path.join(__dirname, 'functions', 'index.js'), new Date(), new Date());
    });
}

async function runSchedulesForever() {
    while (true) {
        await sleep(SCHEDULE_INTERVAL_MS);
        // A call fails while the functions reload; the emulator log has the cause.
        await callDevTools('runSchedules').catch(() => {});
    }
}

function printInstructions(isLan) {
    console.log(`\nSameep is running. Open ${APP_URL}`);
    if (isLan) {
        const lanInterface = Object.values(networkInterfaces())
            .flat()
            .find(({ family, internal }) => family === 'IPv4' && !internal);
        console.log(`On a phone, open exp://${lanInterface?.address}:${PORTS.app} in Expo Go.`);
        console.log('Anyone on this network can read and change the emulator data.');
    }
    console.log('\nSign in with any Indian mobile number, or with a sample account:');
    for (const { phone, name, summary } of FEATURED_ACCOUNTS) {
        console.log(`  ${phone}  ${name}, ${summary}`);
    }
    console.log('The code arrives under "Dev tools", at the bottom of the app.');
    console.log(`\nFunction logs: ${getEmulatorLogPath()}. Ctrl-C saves the data and stops.\n`);
}

runScript(async () => {
    const { lan: isLan, reset: shouldReset } = parseArgs({
        options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
    }).values;
    await assertPortFree(PORTS.app, 'app');
    const needsSeed = shouldReset || !existsSync(SEED_MARKER_PATH) || !existsSync(EXPORT_DIRECTORY);
    if (needsSeed) {
        rmSync(getStateDirectory(), { recursive: true, force: true });
    }

    console.log('Starting the Firebase emulators…');
    const emulators = await startEmulators({
        configPath: isLan ? writeLanConfig() : undefined,
        extraArgs: [
            '--export-on-exit',
            EXPORT_DIRECTORY,
            ...(needsSeed ? [] : ['--import', EXPORT_DIRECTORY]),
        ],
    });
    const expoArgs = [
        'start',
        'dev',
        '--port',
        String(PORTS.app),
        '--host',
        isLan ? 'lan' : 'localhost',
    ];
    // Metro has no URL for a lazy bundle outside dev/, so import() must resolve in the main bundle.
    const expo = startProcess('expo', expoArgs, { env: { ...EXPO_ENV, EXPO_NO_METRO_LAZY: '1' } });
    if (needsSeed) {
        console.log('Adding the sample data…');
        await runWithoutTriggers(seedSampleData);
        writeFileSync(SEED_MARKER_PATH, '');
    }
    reloadOnFunctionsChange();
    runSchedulesForever();
    printInstructions(isLan);

    await Promise.race([emulators.exitCode, expo.exitCode]);
    throw new SetupError(`The emulators or the app server exited. See ${getEmulatorLogPath()}.`);
});
