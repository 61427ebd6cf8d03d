const { PORTS } = require('../endpoints');
const { startEmptyEmulators } = require('./emulators');
const { WEB_EXPORT_DIRECTORY, exportDevWeb } = require('./expo');
const { assertPortFree, findChromium } = require('./prerequisites');
const { startProcess } = require('./processes');

/** Serves a fresh web export of the dev entry, on empty emulators. */
async function startWebStack(runName) {
    findChromium();
    await assertPortFree(PORTS.app, 'app');
    await exportDevWeb();
    startProcess('sirv', [
        WEB_EXPORT_DIRECTORY,
        '--single',
        '--quiet',
        '--host',
        'localhost',
        '--port',
        String(PORTS.app),
    ]);
    await startEmptyEmulators(runName);
}

module.exports = { startWebStack };
