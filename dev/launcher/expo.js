const path = require('node:path');
const { OUTPUT_DIRECTORY } = require('./paths');
const { runProcess } = require('./processes');

const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const WEB_EXPORT_DIRECTORY = path.join('dev', 'dist');
const NATIVE_EXPORT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'native');

/** Exports the dev entry for the browser into WEB_EXPORT_DIRECTORY. */
function exportDevWeb() {
    return runProcess('expo', ['export', '-p', 'web', '--output-dir', 'dist', 'dev'], {
        env: EXPO_ENV,
    });
}

/** Exports the production entry for Android and iOS into NATIVE_EXPORT_DIRECTORY. */
function exportProductionNative(extraArgs) {
    const args = ['export', '-p', 'android', '-p', 'ios', '--output-dir', NATIVE_EXPORT_DIRECTORY];
    return runProcess('expo', [...args, ...extraArgs], { env: EXPO_ENV });
}

module.exports = {
    EXPO_ENV,
    NATIVE_EXPORT_DIRECTORY,
    WEB_EXPORT_DIRECTORY,
    exportDevWeb,
    exportProductionNative,
};
