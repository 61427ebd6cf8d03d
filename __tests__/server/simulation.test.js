const { deleteApp, getApp } = require('firebase-admin/app');
const { createSimulator } = require('../../scripts/sim/simulator');
const { getWorkerProjectId } = require('./harness/projectIds');

const { runEpisode } = createSimulator(getWorkerProjectId());

afterAll(() => deleteApp(getApp()));

test('100 simulated steps move money with no violation', async () => {
    const { failure, counts } = await runEpisode({ seed: '1', episode: 1, stepCount: 100 });
    expect(failure).toBeUndefined();
    expect(counts['transfer arrived']).toBeGreaterThan(0);
});
