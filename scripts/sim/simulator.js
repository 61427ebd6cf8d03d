const assert = require('node:assert/strict');
const logger = require('firebase-functions/logger');
const { createBackend } = require('../../dev/backend/createBackend');
const { createDriver } = require('../../dev/backend/createDriver');
const { clearFirestore } = require('../../dev/backend/emulatorProject');
const { createSteppingClock } = require('../../dev/functions/fakeClock');
const { DEFAULT_FAULTS, setFaults } = require('../../dev/functions/faults');
const { DAY_MS, HOUR_MS } = require('../../functions/domain/durations');
const { addUser } = require('./actions');
const { assertInvariants, assertSettled } = require('./invariants');
const { createRandom } = require('./random');
const { readSnapshot } = require('./snapshot');
const { drawStep, runStep } = require('./step');

const START_TIME_MS = Date.UTC(2027, 0, 1);
const INITIAL_USER_COUNT = 4;
const STEPS_PER_CHECK = 20;
// Long enough for the longest chain: a reversal, its retry, and the 30-day escalation.
const SETTLING_JUMPS_MS = [HOUR_MS, 8 * DAY_MS, 31 * DAY_MS, 31 * DAY_MS];

/** Jobs log their failures and carry on, so the log is where an unexpected one shows. */
function captureUnexpectedErrors() {
    const errors = [];
    logger.warn = () => {};
    logger.error = (message, fields) => {
        if (!fields?.cause?.startsWith('Injected fault')) {
            errors.push({ message, ...fields });
        }
    };
    return errors;
}

function countLabels(labels) {
    const counts = {};
    for (const label of labels) {
        counts[label] = (counts[label] ?? 0) + 1;
    }
    return counts;
}

/** Returns labels that show which paths an episode reached. */
function listResultLabels({
    tasks,
    payments,
    transfers,
    supportCases,
    creditEntries,
    disbursements,
}) {
    return [
        ...tasks.map(({ status }) => `task ${status}`),
        ...tasks.filter(({ repostId }) => repostId).map(() => 'task reposted'),
        ...tasks.filter(({ deliveryCount }) => deliveryCount > 1).map(() => 'task redelivered'),
        ...payments.map(({ extraId, status, refundReason = '' }) =>
            `${extraId ? 'extra' : 'payment'} ${status} ${refundReason}`.trim(),
        ),
        ...transfers.map(({ status }) => `transfer ${status}`),
        ...disbursements.map(({ kind }) => `processor ${kind}`),
        ...supportCases.map(({ kind, status }) => `case ${kind} ${status}`),
        ...creditEntries.map(({ reason }) => `credit ${reason}`),
    ];
}

function formatFailure({ seed, episode, stepCount }, steps, error) {
    return [
        ...steps.map(({ name, outcome = 'threw' }, index) => `${index + 1}. ${name}: ${outcome}`),
        error instanceof assert.AssertionError ? `Violation: ${error.message}` : error.stack,
        `Replay with: npm run sim -- --seed ${seed} --episode ${episode} --steps ${stepCount}`,
    ].join('\n');
}

/** Loads the functions on emulator project `projectId`. Call it once per thread. */
function createSimulator(projectId) {
    const clock = createSteppingClock();
    const driver = createDriver(createBackend({ clock, projectId }));
    const loggedErrors = captureUnexpectedErrors();

    async function createState(seed) {
        await clearFirestore(projectId);
        clock.advance(START_TIME_MS - clock.now());
        const agent = await driver.createSupportAgent();
        const state = {
            driver,
            clock,
            agent,
            random: createRandom(seed),
            users: [],
            checkouts: [],
        };
        while (state.users.length < INITIAL_USER_COUNT) {
            await addUser(state, state.users.at(-1));
        }
        return state;
    }

    async function readCheckedSnapshot() {
        const errors = loggedErrors.splice(0);
        assert.ok(errors.length === 0, `Logged errors: ${JSON.stringify(errors)}`);
        const snapshot = await readSnapshot(clock.now());
        assertInvariants(snapshot);
        return snapshot;
    }

    async function runWithoutFaults() {
        await setFaults(DEFAULT_FAULTS);
        for (const jumpMs of SETTLING_JUMPS_MS) {
            await driver.advanceClock(jumpMs);
        }
    }

    /** Runs `{ seed, episode, stepCount }` on empty data. Returns `{ counts }` or `{ failure }`. */
    async function runEpisode(options) {
        const state = await createState(`${options.seed}:${options.episode}`);
        const steps = [];
        try {
            while (steps.length < options.stepCount) {
                const step = await drawStep(state);
                steps.push({ name: step.action.name });
                steps.at(-1).outcome = await runStep(state, step);
                if (steps.length % STEPS_PER_CHECK === 0) {
                    await readCheckedSnapshot();
                }
            }
            await runWithoutFaults();
            const snapshot = await readCheckedSnapshot();
            assertSettled(snapshot);
            const stepLabels = steps.map(({ outcome }) => `step ${outcome}`);
            return { counts: countLabels([...stepLabels, ...listResultLabels(snapshot)]) };
        } catch (error) {
            return { failure: formatFailure(options, steps, error) };
        }
    }

    return { runEpisode };
}

module.exports = { createSimulator };
