const { PROJECT_ID } = require('../dev/endpoints');
const { runProcess, runScript } = require('../dev/launcher/processes');
const { startWebStack } = require('../dev/launcher/webStack');
const { assertIndexesDeclared } = require('./checkIndexes');

runScript(async () => {
    await startWebStack('e2e');
    await runProcess('playwright', ['test', '--project=e2e', ...process.argv.slice(2)]);
    await assertIndexesDeclared([PROJECT_ID]);
});
