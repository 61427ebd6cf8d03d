const { spawnSync } = require('node:child_process');
const { existsSync, readFileSync } = require('node:fs');
const { parseEnv } = require('node:util');
const { expo: appConfig } = require('../app.json');
const { OPERATOR } = require('../functions/domain/legal');
const { SECRET_NAMES, SETTING_NAMES } = require('../functions/services/settings');

const ENTRY_PATHS = ['index.js', 'functions/index.js'];
const { projectId } = appConfig.extra.firebase;

function isUnset(value) {
    return !value || /\bexample\b/i.test(JSON.stringify(value));
}

function listUnsetValues(source, values) {
    return Object.keys(values)
        .filter((name) => isUnset(values[name]))
        .map((name) => `${source}: set ${name}`);
}

function listUnconnectedServices(entryPath) {
    const matches = readFileSync(entryPath, 'utf8').matchAll(/(\w+): unconnected\w+/g);
    return Array.from(matches, ([, name]) => `${entryPath}: connect the ${name} service`);
}

function listMissingFunctionSettings() {
    const envPaths = ['functions/.env', `functions/.env.${projectId}`].filter(existsSync);
    const settings = Object.assign(
        {},
        ...envPaths.map((envPath) => parseEnv(readFileSync(envPath, 'utf8'))),
    );
    return listUnsetValues(
        'functions/.env',
        Object.fromEntries(SETTING_NAMES.map((name) => [name, settings[name]])),
    );
}

function isSecretStored(name) {
    return (
        Boolean(projectId) &&
        spawnSync('firebase', ['functions:secrets:get', name, '--project', projectId]).status === 0
    );
}

const blockers = [
    ...ENTRY_PATHS.flatMap(listUnconnectedServices),
    ...listUnsetValues('app.json extra.firebase', appConfig.extra.firebase),
    ...listUnsetValues('app.json', {
        'extra.linkBaseUrl': appConfig.extra.linkBaseUrl,
        'ios.associatedDomains': appConfig.ios.associatedDomains,
        'android.intentFilters': appConfig.android.intentFilters,
    }),
    ...listUnsetValues('functions/domain/operator.json', OPERATOR),
    ...listMissingFunctionSettings(),
    ...SECRET_NAMES.filter((name) => !isSecretStored(name)).map(
        (name) => `Secret Manager: store ${name}`,
    ),
];

blockers.forEach((blocker) => console.log(blocker));
console.log(
    `${blockers.length} blockers. docs/going-live.md has the steps, and the checks that only a person can do.`,
);
process.exitCode = blockers.length > 0 ? 1 : 0;
