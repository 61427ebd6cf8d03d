const { PORTS } = require('../endpoints');
const { startEmptyEmulators } = require('./emulators');
const { WEB_EXPORT_DIRECTORY, exportWeb } = require('./expo');
const { assertPortFree, findChromium } = require('./prerequisites');
const { startProcess } = require('./processes');

function serveDirectory(directory, port) {
    startProcess('sirv', [
        directory,
        '--single',
        '--quiet',
        '--etag',
        '--host',
        'localhost',
        '--port',
        String(port),
    ]);
}

/** Serves a fresh web export of the dev entry, on empty emulators. */
async function startWebStack(runName) {
    findChromium();
    await assertPortFree(PORTS.app, 'app');
    await exportWeb('dev');
    serveDirectory(WEB_EXPORT_DIRECTORY, PORTS.app);
    await startEmptyEmulators(runName);
}

module.exports = { serveDirectory, startWebStack };
