const { runWithoutTriggers } = require('../dev/launcher/emulators');
const { runProcess, runScript } = require('../dev/launcher/processes');
const { startWebStack } = require('../dev/launcher/webStack');
const { seedSampleData } = require('../dev/sample/seed');

runScript(async () => {
    await startWebStack('screens');
    await runWithoutTriggers(seedSampleData);
    await runProcess('playwright', ['test', '--project=screens', ...process.argv.slice(2)]);
});
