const { ATTEMPT_SCENARIOS } = require('../../dev/functions/fakePayments');
const { setFaults } = require('../../dev/functions/faults');
const { FAULT_MODES } = require('../../dev/faultModes');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { MAX_AMOUNT_PAISE, MIN_AMOUNT_PAISE } = require('../../functions/domain/money');
const { DECISIONS_BY_CASE_KIND } = require('../../functions/domain/supportCases');
const { getAccountRef, getRecord } = require('../../functions/runtime/database');
const {
    listCheckouts,
    listOpenCases,
    listOverdueTasks,
    listPendingOffers,
    listTasksWithExtra,
    listUsers,
    selectTasks,
} = require('./targets');

const STATEMENT = { issueReason: 'other', text: 'The work is not as agreed.' };
const CLOCK_JUMPS_MS = [
    MINUTE_MS,
    MINUTE_MS,
    11 * MINUTE_MS,
    31 * MINUTE_MS,
    7 * HOUR_MS,
    DAY_MS,
    3 * DAY_MS,
    8 * DAY_MS,
];

function drawAmount({ random }) {
    return random.drawInteger(MIN_AMOUNT_PAISE, random.drawItem([30000, MAX_AMOUNT_PAISE]));
}

function drawTaskFields(state) {
    const deadline = state.clock.now() + state.random.drawInteger(2, 240) * HOUR_MS;
    return { budgetPaise: drawAmount(state), deadline };
}

async function addUser({ driver, users }, referrer) {
    users.push(await driver.createUser({ referrerId: referrer?.id }));
}

async function deleteAccount(state, user) {
    await state.driver.callAction(user, 'deleteAccount');
    state.users = state.users.filter((other) => other !== user);
    await addUser(state);
}

async function savePayoutDetails({ driver, random }, user) {
    await driver.callAction(user, 'sendPayoutCode');
    await driver.callAction(user, 'savePayoutDetails', {
        details: {
            method: 'upi',
            holderName: user.name,
            upiId: `user${random.drawInteger(1, 9)}@okaxis`,
        },
        code: await driver.getLatestCode(user.phone),
    });
}

function makeOffer(state, task) {
    const helper = state.random.drawItem(state.users.filter(({ id }) => id !== task.posterId));
    // An agreed time this near passes in most clock jumps, which allows a no-show.
    const availableAt = state.random.drawBoolean(0.5)
        ? new Date(state.clock.now() + 10 * MINUTE_MS)
        : null;
    return state.driver.makeOffer(helper, task.id, { amountPaise: drawAmount(state), availableAt });
}

async function postTaskWithOffer(state, poster) {
    const id = await state.driver.postTask(poster, drawTaskFields(state));
    await makeOffer(state, { id, posterId: poster.id });
}

function editTask(state, { id: taskId, posterId }) {
    const task = state.driver.createTaskInput(drawTaskFields(state));
    return state.driver.callAction({ id: posterId }, 'saveTask', { taskId, task });
}

function withdrawOffer({ driver }, offer) {
    return driver.withdrawOffer(offer.id);
}

function checkPayment({ driver }, { poster, paymentId }) {
    return driver.callAction(poster, 'checkPayment', { paymentId });
}

async function submitAttempt(state, checkout) {
    const { driver, random } = state;
    await driver.services.payments.submitAttempt({
        orderId: checkout.order.orderId,
        amountPaise: random.drawBoolean(0.05) ? drawAmount(state) : checkout.order.amountPaise,
        scenario: random.drawBoolean(0.6) ? 'pay' : random.drawItem(Object.keys(ATTEMPT_SCENARIOS)),
    });
    // Otherwise the app was killed before it could check.
    if (random.drawBoolean(0.75)) {
        await checkPayment(state, checkout);
    }
}

async function runCheckout(state, { posterId, taskId, helperId, extraId, amountPaise }) {
    const poster = { id: posterId };
    const { credits } = await getRecord(getAccountRef(posterId));
    const useCredit = state.random.drawBoolean(credits > 0 ? 0.8 : 0.05);
    const response = await state.driver.callAction(poster, 'startCheckout', {
        taskId,
        helperId,
        extraId,
        amountPaise,
        useCredit,
    });
    if (!response.order) {
        return;
    }
    const checkout = { ...response, poster, openedAtMs: state.clock.now() };
    state.checkouts.push(checkout);
    // Otherwise the sheet stays open, for a later submitAttempt.
    if (state.random.drawBoolean(0.8)) {
        await submitAttempt(state, checkout);
    }
}

function requestExtra(state, { id: taskId, helperId }) {
    const details = { amountPaise: drawAmount(state), text: 'A new valve' };
    return state.driver.sendEvent({ id: helperId }, taskId, 'requestExtra', details);
}

function payExtra(state, task) {
    return runCheckout(state, { ...task, taskId: task.id, amountPaise: task.extraPaise });
}

/** Creates the `run` of a task event that one of `roles` sends. */
function createEventSender(event, roles, details) {
    return ({ driver, random }, task) =>
        driver.sendEvent({ id: task[`${random.drawItem(roles)}Id`] }, task.id, event, details);
}

function decideCase({ driver, random, agent }, { id: caseId, kind }) {
    const decision = random.drawItem(DECISIONS_BY_CASE_KIND[kind]);
    return driver.callAction(agent, 'decideCase', { caseId, decision, text: STATEMENT.text });
}

function advanceClock({ driver, random }) {
    return driver.advanceClock(random.drawItem(CLOCK_JUMPS_MS));
}

async function advanceClockWithoutJobs({ clock, random }) {
    clock.advance(random.drawItem(CLOCK_JUMPS_MS));
}

function changeFaults({ random }) {
    return setFaults({
        reply: random.drawBoolean(0.7) ? 'normal' : random.drawItem(FAULT_MODES.reply),
        webhook: random.drawItem(FAULT_MODES.webhook),
        transfer: random.drawItem(FAULT_MODES.transfer),
    });
}

/**
 * A step draws a row by `weight`, draws one of its `listTargets(state)`, if it has any, and calls
 * `run(state, target)`.
 */
// prettier-ignore
const ACTIONS = [
    { name: 'signUpReferee',     weight: 1,  listTargets: listUsers,                   run: addUser },
    { name: 'deleteAccount',     weight: 1,  listTargets: listUsers,                   run: deleteAccount },
    { name: 'savePayoutDetails', weight: 4,  listTargets: listUsers,                   run: savePayoutDetails },
    { name: 'postTaskWithOffer', weight: 9,  listTargets: listUsers,                   run: postTaskWithOffer },
    { name: 'makeOffer',         weight: 3,  listTargets: selectTasks('open'),         run: makeOffer },
    { name: 'editTask',          weight: 1,  listTargets: selectTasks('open'),         run: editTask },
    { name: 'withdrawOffer',     weight: 1,  listTargets: listPendingOffers,           run: withdrawOffer },
    { name: 'acceptOffer',       weight: 24, listTargets: listPendingOffers,           run: runCheckout },
    { name: 'submitAttempt',     weight: 5,  listTargets: listCheckouts,               run: submitAttempt },
    { name: 'checkPayment',      weight: 3,  listTargets: listCheckouts,               run: checkPayment },
    { name: 'requestExtra',      weight: 12, listTargets: selectTasks('assigned'),     run: requestExtra },
    { name: 'payExtra',          weight: 24, listTargets: listTasksWithExtra,          run: payExtra },
    { name: 'declineExtra',      weight: 4,  listTargets: listTasksWithExtra,          run: createEventSender('declineExtra', ['poster', 'helper']) },
    { name: 'reportNoShow',      weight: 16, listTargets: listOverdueTasks,            run: createEventSender('reportNoShow', ['poster']) },
    { name: 'requestChanges',    weight: 7,  listTargets: selectTasks('done_pending'), run: createEventSender('requestChanges', ['poster'], STATEMENT) },
    { name: 'markDone',          weight: 16, listTargets: selectTasks('assigned'),     run: createEventSender('markDone', ['helper']) },
    { name: 'confirm',           weight: 10, listTargets: selectTasks('done_pending'), run: createEventSender('confirm', ['poster']) },
    { name: 'withdraw',          weight: 2,  listTargets: selectTasks('assigned'),     run: createEventSender('withdraw', ['helper']) },
    { name: 'answerIssue',       weight: 2,  listTargets: selectTasks('disputed'),     run: createEventSender('answerIssue', ['poster', 'helper'], STATEMENT) },
    { name: 'raiseIssue',        weight: 3,  listTargets: selectTasks('assigned', 'done_pending'),         run: createEventSender('raiseIssue', ['poster', 'helper'], STATEMENT) },
    { name: 'cancel',            weight: 3,  listTargets: selectTasks('open', 'assigned', 'done_pending'), run: createEventSender('cancel', ['poster']) },
    { name: 'decideCase',        weight: 5,  listTargets: listOpenCases,               run: decideCase },
    { name: 'advanceClock',            weight: 9, run: advanceClock },
    { name: 'advanceClockWithoutJobs', weight: 1, run: advanceClockWithoutJobs },
    { name: 'changeFaults',            weight: 4, run: changeFaults },
];

module.exports = { ACTIONS, addUser };
