const { availableParallelism } = require('node:os');
const path = require('node:path');
const { OUTPUT_DIRECTORY } = require('./paths');
const { runProcess } = require('./processes');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
// Metro's default uses one worker on two cores.
const EXPORT_COMMAND = ['export', '--max-workers', String(availableParallelism())];
const WEB_EXPORT_DIRECTORY = path.join('dev', 'dist');
const NATIVE_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');

/** Exports the dev entry for the browser into WEB_EXPORT_DIRECTORY. */
function exportDevWeb() {
    return runProcess('expo', [...EXPORT_COMMAND, '-p', 'web', '--output-dir', 'dist', 'dev'], {
        env: EXPO_ENV,
    });
}

/** Exports the production entry for Android and iOS into NATIVE_EXPORT_DIRECTORY. */
function exportProductionNative(extraArgs) {
    const args = [
        ...EXPORT_COMMAND,
        '-p',
        'android',
        '-p',
        'ios',
        '--output-dir',
        NATIVE_EXPORT_DIRECTORY,
    ];
    return runProcess('expo', [...args, ...extraArgs], {
        env: EXPO_ENV,
        stdio: ['ignore', 'ignore', 'inherit'],
    });
}

module.exports = {
    EXPO_ENV,
    NATIVE_EXPORT_DIRECTORY,
    WEB_EXPORT_DIRECTORY,
    exportDevWeb,
    exportProductionNative,
};
