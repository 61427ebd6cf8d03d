const { readFileSync, readdirSync } = require('node:fs');
const path = require('node:path');
const { NATIVE_EXPORT_DIRECTORY, exportProductionNative } = require('../dev/launcher/expo');
const { SetupError, runScript } = require('../dev/launcher/processes');

const FORBIDDEN_SOURCE = /^\/(dev\/|node_modules\/(@notifee|firebase-admin)\/)/;

function listBundleSources(platform) {
    const directory = path.join(NATIVE_EXPORT_DIRECTORY, '_expo/static/js', platform);
    const mapName = readdirSync(directory).find((name) => name.endsWith('.map'));
    return JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')).sources;
}

runScript(async () => {
    await exportProductionNative(['--source-maps', '--no-bytecode', '--no-minify']);
    for (const platform of ['android', 'ios']) {
        const sources = listBundleSources(platform);
        if (!sources.includes('/App.js')) {
            throw new SetupError(
                `The ${platform} source map has no "/App.js", so its paths cannot be checked.`,
            );
        }
        const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE.test(source));
        if (forbiddenSources.length > 0) {
            throw new SetupError(`The ${platform} bundle contains ${forbiddenSources.join(', ')}.`);
        }
        console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
    }
});
