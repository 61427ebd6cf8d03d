const { DAY_MS } = require('../../functions/domain/durations');
const { getCompositeId } = require('../../functions/domain/ids');
const { EMPTY_MESSAGE } = require('../../functions/domain/messages');
const { getRecord, getRef } = require('../../functions/runtime/database');
const { createRandomId } = require('../../functions/runtime/randomId');
const { createAccountSteps } = require('./accountSteps');

const NO_OP_TRIGGERS = { offerWritten: { run() {} }, messageCreated: { run() {} } };

/** Runs `write(ref)` and returns the `data` of the trigger event that it causes. */
async function captureChange(ref, write) {
    const before = await ref.get();
    await write(ref);
    return { before, after: await ref.get() };
}

/**
 * Creates the steps that users take, on top of a backend from createBackend(). Pass
 * `runsTriggers: false` when the Functions emulator runs the triggers itself.
 */
function createDriver(backend, { runsTriggers = true } = {}) {
    const { callAction, services } = backend;
    const functions = runsTriggers ? backend.functions : NO_OP_TRIGGERS;

    /** Returns valid saveTask input; the task is in person if `fields.location` is set. */
    function createTaskInput(fields = {}) {
        return {
            title: 'Fix a leaking tap',
            category: 'plumber',
            description: '',
            budgetPaise: 80000,
            negotiable: true,
            mode: fields.location ? 'in_person' : 'online',
            location: null,
            deadline: services.clock.now() + DAY_MS,
            ...fields,
        };
    }

    async function postTask(poster, fields) {
        const taskId = createRandomId();
        await callAction(poster, 'saveTask', { taskId, task: createTaskInput(fields) });
        return taskId;
    }

    /** Writes `fields` of the offer as the app does, then runs its trigger. */
    async function writeOffer(offerId, fields) {
        const data = await captureChange(getRef('offers', offerId), (ref) =>
            ref.set(fields, { merge: true }),
        );
        await functions.offerWritten.run({ params: { offerId }, data });
    }

    async function makeOffer(helper, taskId, fields = {}) {
        const task = await getRecord(getRef('tasks', taskId));
        const offerId = getCompositeId(taskId, helper.id);
        const now = new Date(services.clock.now());
        await writeOffer(offerId, {
            taskId,
            helperId: helper.id,
            posterId: task.posterId,
            taskRevision: task.revision,
            amountPaise: task.budgetPaise,
            message: '',
            voiceUrl: null,
            voiceSecs: null,
            availableAt: null,
            status: 'pending',
            createdAt: now,
            updatedAt: now,
            ...fields,
        });
        return offerId;
    }

    function withdrawOffer(offerId) {
        return writeOffer(offerId, { status: 'withdrawn' });
    }

    async function startCheckout(poster, taskId, helper, { useCredit = false } = {}) {
        const { amountPaise } = await getRecord(
            getRef('offers', getCompositeId(taskId, helper.id)),
        );
        return callAction(poster, 'startCheckout', {
            taskId,
            helperId: helper.id,
            amountPaise,
            useCredit,
        });
    }

    /** Starts the checkout of the extra that waits on the task. */
    async function startExtraCheckout(poster, taskId, { useCredit = false } = {}) {
        const { helperId, extraId, extraPaise } = await getRecord(getRef('tasks', taskId));
        return callAction(poster, 'startCheckout', {
            taskId,
            helperId,
            extraId,
            amountPaise: extraPaise,
            useCredit,
        });
    }

    /** Submits an attempt on a started checkout. Returns `{ paymentId, outcome }`. */
    async function payOrder(poster, { paymentId, order }, scenario = 'pay') {
        await services.payments.submitAttempt({ ...order, scenario });
        return callAction(poster, 'checkPayment', { paymentId });
    }

    /** Posts a task, offers its budget and pays. Returns `{ taskId, paymentId }`. */
    async function createJob(poster, helper, fields) {
        const taskId = await postTask(poster, fields);
        await makeOffer(helper, taskId);
        const { paymentId } = await payOrder(poster, await startCheckout(poster, taskId, helper));
        return { taskId, paymentId };
    }

    function sendEvent(user, taskId, event, details = {}) {
        return callAction(user, 'sendEvent', {
            taskId,
            requestId: createRandomId(),
            event,
            details,
        });
    }

    /** Takes an assigned task to completed. */
    async function completeJob({ poster, helper, taskId }) {
        await sendEvent(helper, taskId, 'markDone');
        await sendEvent(poster, taskId, 'confirm');
    }

    /** Writes the message as the app does, then runs its trigger. */
    async function sendMessage(sender, threadId, content) {
        const messageRef = getRef('threads', threadId, 'messages', createRandomId());
        await messageRef.set({
            ...EMPTY_MESSAGE,
            senderId: sender.id,
            createdAt: new Date(),
            ...content,
        });
        await functions.messageCreated.run({ params: { threadId }, data: await messageRef.get() });
    }

    /** Returns the id of the report's case. */
    async function submitReport(reporter, target, fields) {
        const report = { targetId: target.id, subject: 'profile', reason: 'scam', ...fields };
        await callAction(reporter, 'submitReport', report);
        return ['report', reporter.id, target.id, report.subject, report.taskId]
            .filter(Boolean)
            .join('_');
    }

    function savePayoutDetails(user, upiId = 'helper@okaxis') {
        return callAction(user, 'savePayoutDetails', {
            details: { method: 'upi', holderName: user.name, upiId },
        });
    }

    return {
        ...backend,
        ...createAccountSteps(backend),
        completeJob,
        createJob,
        createTaskInput,
        makeOffer,
        payOrder,
        postTask,
        savePayoutDetails,
        sendEvent,
        sendMessage,
        startCheckout,
        startExtraCheckout,
        submitReport,
        withdrawOffer,
    };
}

module.exports = { captureChange, createDriver };
