const { parentPort, workerData } = require('node:worker_threads');
const { createSimulator } = require('./simulator');

const { runEpisode } = createSimulator(workerData.projectId);

parentPort.on('message', async (episode) => parentPort.postMessage(await runEpisode(episode)));
