const { runWithCrash } = require('../../dev/backend/runWithCrash');
const { ACTIONS } = require('./actions');

const CRASH_PROBABILITY = 0.2;
// A scheduled run reads orders first, so transfers need a crash point of their own.
const CRASH_POINTS = [
    ['createOrder', 'savePayee'],
    ['getOrder'],
    ['payOut', 'refund'],
    ['payOut', 'refund', 'getTransfer'],
];

/** Draws an action that has a target in the current state. */
async function drawStep(state) {
    while (true) {
        const action = state.random.drawWeightedItem(ACTIONS);
        const targets = action.listTargets ? await action.listTargets(state) : [null];
        if (targets.length > 0) {
            return { action, target: state.random.drawItem(targets) };
        }
    }
}

/** Resolves to 'ok', 'crashed' or the reason of a refusal; rejects on an unnamed error. */
async function runStep(state, { action, target }) {
    const { driver, random } = state;
    const crashPoint = random.drawBoolean(CRASH_PROBABILITY) ? random.drawItem(CRASH_POINTS) : [];
    try {
        const hasCrashed = await runWithCrash(driver.services.payments, crashPoint, () =>
            action.run(state, target),
        );
        return hasCrashed ? 'crashed' : 'ok';
    } catch (error) {
        if (!error.details?.reason) {
            throw error;
        }
        return error.details.reason;
    }
}

module.exports = { drawStep, runStep };
