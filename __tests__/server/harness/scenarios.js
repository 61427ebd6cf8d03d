const { AREAS } = require('../../../dev/sample/areas');
const { addCreditEntry } = require('../../../functions/ledger/credits');
const { getAccountRef, getRef, runTransaction } = require('../../../functions/runtime/database');
const { createRandomId } = require('../../../functions/runtime/randomId');
const { RATE_LIMITS } = require('../../../functions/runtime/rateLimits');
const { refreshAlertSubscription } = require('../../../functions/tasks/alertSubscriptions');
const { getStartCode } = require('./records');

const ISSUE = { issueReason: 'other', text: 'The tap still leaks.' };
const EXTRA = { amountPaise: 35000, text: 'A new valve' };
const DECISION_TEXT = 'Decided from the photos.';

/** Creates the multi-step fixtures that several test files share. */
function createScenarios(driver) {
    /** Returns `{ poster, helper, taskId, offerId }`, creating the users that are not passed. */
    async function createOfferedTask({ poster, helper, ...fields } = {}) {
        const parties = {
            poster: poster ?? (await driver.createUser()),
            helper: helper ?? (await driver.createUser()),
        };
        const taskId = await driver.postTask(parties.poster, fields);
        return { ...parties, taskId, offerId: await driver.makeOffer(parties.helper, taskId) };
    }

    /** Adds `paymentId` and the unpaid `order` to createOfferedTask(). */
    async function createCheckout({ useCredit = false, ...options } = {}) {
        const job = await createOfferedTask(options);
        if (useCredit) {
            await grantCredit(job.poster);
        }
        const checkout = await driver.startCheckout(job.poster, job.taskId, job.helper, {
            useCredit,
        });
        return { ...job, ...checkout };
    }

    async function createAssignedJob(options) {
        const job = await createCheckout(options);
        await driver.payOrder(job.poster, job);
        return job;
    }

    async function createDoneJob(options) {
        const job = await createAssignedJob(options);
        await driver.sendEvent(job.helper, job.taskId, 'markDone');
        return job;
    }

    async function createCompletedJob(options) {
        const job = await createAssignedJob(options);
        await driver.completeJob(job);
        return job;
    }

    async function createCancelledJob(options) {
        const job = await createAssignedJob(options);
        await driver.sendEvent(job.poster, job.taskId, 'cancel');
        return job;
    }

    async function createDisputedJob(options) {
        const job = await createAssignedJob(options);
        await driver.sendEvent(job.poster, job.taskId, 'raiseIssue', ISSUE);
        return { ...job, caseId: `dispute_${job.taskId}` };
    }

    function saveTask({ poster, taskId }, fields) {
        return driver.callAction(poster, 'saveTask', {
            taskId,
            task: driver.createTaskInput(fields),
        });
    }

    async function startJob({ helper, taskId }) {
        return driver.sendEvent(helper, taskId, 'start', { code: await getStartCode(taskId) });
    }

    async function payExtra({ poster, taskId }, options) {
        return driver.payOrder(poster, await driver.startExtraCheckout(poster, taskId, options));
    }

    /** Makes `user` a plumber in Madhapur with the default alert settings. */
    async function subscribeToAlerts(user) {
        const { lat: homeLat, lng: homeLng } = AREAS.madhapur;
        await getRef('users', user.id).update({ skills: ['plumber'] });
        await getAccountRef(user.id).update({ homeLat, homeLng });
        await refreshAlertSubscription(user.id);
    }

    async function getCase(caseId) {
        return driver.callAction(await driver.createSupportAgent(), 'getCase', { caseId });
    }

    async function decideCase(caseId, decision) {
        const agent = await driver.createSupportAgent();
        return driver.callAction(agent, 'decideCase', { caseId, decision, text: DECISION_TEXT });
    }

    async function createUpload(user, extension = 'jpg') {
        return (await driver.callAction(user, 'createUpload', { extension })).targets[0].url;
    }

    function grantCredit(user) {
        const entry = { userId: user.id, delta: 1, reason: 'referral', refId: createRandomId() };
        return runTransaction((transaction) => addCreditEntry(transaction, entry));
    }

    /** Records uses of the single-window limit `name` until one is left. */
    function seedRateLimitCounter(name, subjectId) {
        const [{ maxCount }] = RATE_LIMITS[name];
        const useTimes = Array(maxCount - 1).fill(driver.services.clock.now());
        return getRef('rateLimits', `${name}_${subjectId}`).set({ useTimes });
    }

    return {
        createAssignedJob,
        createCancelledJob,
        createCheckout,
        createCompletedJob,
        createDisputedJob,
        createDoneJob,
        createOfferedTask,
        createUpload,
        decideCase,
        getCase,
        grantCredit,
        seedRateLimitCounter,
        payExtra,
        saveTask,
        startJob,
        subscribeToAlerts,
    };
}

module.exports = { DECISION_TEXT, EXTRA, ISSUE, createScenarios };
