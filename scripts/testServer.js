const {
    APP_QUERIES_PROJECT_ID,
    getWorkerProjectId,
} = require('../__tests__/server/harness/projectIds');
const { startEmptyEmulators } = require('../dev/launcher/emulators');
const { runProcess, runScript } = require('../dev/launcher/processes');
const { maxWorkers } = require('../jest.server.config');
const { assertIndexesDeclared } = require('./checkIndexes');

// The JVM's optimising compiler would compete with the tests for cores throughout this short run.
process.env.JAVA_TOOL_OPTIONS = `${process.env.JAVA_TOOL_OPTIONS ?? ''} -XX:TieredStopAtLevel=1`;

runScript(async () => {
    await startEmptyEmulators('server', ['auth', 'firestore']);
    await runProcess('jest', ['--config', 'jest.server.config.js', ...process.argv.slice(2)]);
    await assertIndexesDeclared([
        APP_QUERIES_PROJECT_ID,
        ...Array.from({ length: maxWorkers }, (_, index) => getWorkerProjectId(index + 1)),
    ]);
});
