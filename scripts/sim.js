const { once } = require('node:events');
const { availableParallelism } = require('node:os');
const { parseArgs } = require('node:util');
const { Worker } = require('node:worker_threads');
const { z } = require('zod');
const { startEmptyEmulators } = require('../dev/launcher/emulators');
const { SetupError, runScript } = require('../dev/launcher/processes');

const USAGE = 'Usage: npm run sim -- [--seed <text>] [--steps <count>] [--episode <number>]';
// The emulator scans a collection for each query, so short episodes on cleared data are faster.
const EPISODE_STEP_COUNT = 100;
// A shard spends part of each step waiting for the emulator.
const SHARD_COUNT = Math.ceil(1.5 * availableParallelism());

const positiveInteger = z.coerce.number().int().positive();
const optionsSchema = z.object({
    seed: z.string().default('1'),
    steps: positiveInteger.default(2000),
    episode: positiveInteger.optional(),
});

function parseOptions() {
    const options = {
        seed: { type: 'string' },
        steps: { type: 'string' },
        episode: { type: 'string' },
    };
    try {
        return optionsSchema.parse(parseArgs({ options }).values);
    } catch {
        throw new SetupError(USAGE);
    }
}

function listEpisodes({ seed, steps, episode }) {
    if (episode) {
        return [{ seed, episode, stepCount: Math.min(steps, EPISODE_STEP_COUNT) }];
    }
    return Array.from({ length: Math.ceil(steps / EPISODE_STEP_COUNT) }, (_, index) => ({
        seed,
        episode: index + 1,
        stepCount: Math.min(steps - index * EPISODE_STEP_COUNT, EPISODE_STEP_COUNT),
    }));
}

/** Runs episodes from the shared `queue` in one worker thread, adding their counts to `totals`. */
async function runShard(projectId, queue, totals) {
    const worker = new Worker(require.resolve('./sim/worker'), { workerData: { projectId } });
    while (queue.length > 0) {
        worker.postMessage(queue.shift());
        const [{ failure, counts }] = await once(worker, 'message');
        if (failure) {
            throw new SetupError(failure);
        }
        for (const [name, count] of Object.entries(counts)) {
            totals[name] = (totals[name] ?? 0) + count;
        }
    }
    await worker.terminate();
}

runScript(async () => {
    const options = parseOptions();
    const queue = listEpisodes(options);
    const stepCount = queue.reduce((sum, episode) => sum + episode.stepCount, 0);
    await startEmptyEmulators('sim', ['auth', 'firestore']);

    const startTimeMs = Date.now();
    const totals = {};
    const shardCount = Math.min(SHARD_COUNT, queue.length);
    await Promise.all(
        Array.from({ length: shardCount }, (_, index) =>
            runShard(`demo-sim-${index + 1}`, queue, totals),
        ),
    );

    for (const name of Object.keys(totals).sort()) {
        console.log(`${String(totals[name]).padStart(7)}  ${name}`);
    }
    const elapsedSecs = Math.round((Date.now() - startTimeMs) / 1000);
    console.log(`\nSeed ${options.seed}: no violation in ${stepCount} steps (${elapsedSecs} s).`);
});
