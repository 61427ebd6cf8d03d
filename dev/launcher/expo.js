const { availableParallelism } = require('node:os');
const path = require('node:path');
const { OUTPUT_DIRECTORY } = require('./paths');
const { runProcess } = require('./processes');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const WEB_EXPORT_DIRECTORY = path.join('dev', 'dist');
const NATIVE_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');

function runExport(args) {
    // Metro's default uses one worker on two cores.
    return runProcess(
        'expo',
        ['export', '--max-workers', String(availableParallelism()), ...args],
        {
            env: EXPO_ENV,
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
}

/** Exports the Expo project in `projectDirectory` for the browser, into its `dist`. */
function exportWeb(projectDirectory) {
    return runExport(['-p', 'web', '--output-dir', 'dist', projectDirectory]);
}

/** Exports the production entry for Android and iOS into NATIVE_EXPORT_DIRECTORY. */
function exportProductionNative(extraArgs) {
    const platformArgs = ['-p', 'android', '-p', 'ios'];
    return runExport([...platformArgs, '--output-dir', NATIVE_EXPORT_DIRECTORY, ...extraArgs]);
}

module.exports = {
    EXPO_ENV,
    NATIVE_EXPORT_DIRECTORY,
    WEB_EXPORT_DIRECTORY,
    exportProductionNative,
    exportWeb,
};
