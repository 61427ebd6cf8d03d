const { randomInt } = require('node:crypto');
const { getAuth } = require('firebase-admin/auth');
const { createAccount } = require('../../functions/accounts/createAccount');
const { DAY_MS } = require('../../functions/domain/durations');
const { getCompositeId } = require('../../functions/domain/ids');
const { TERMS_VERSION } = require('../../functions/domain/legal');
const { EMPTY_MESSAGE } = require('../../functions/domain/messages');
const { parseMobile } = require('../../functions/domain/phone');
const {
    getAccountRef,
    getRecord,
    getRef,
    runTransaction,
} = require('../../functions/runtime/database');
const { createRandomId } = require('../../functions/runtime/randomId');
const { refreshAlertSubscription } = require('../../functions/tasks/alertSubscriptions');
const { AREAS } = require('../sample/areas');

const NO_OP_TRIGGERS = { offerWritten: { run() {} }, messageCreated: { run() {} } };

function createPhoneNumber() {
    return `98${randomInt(1e7, 1e8)}`;
}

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

    async function getLatestCode(phone) {
        const [message] = await services.sms.listSentTo(parseMobile(phone));
        return message?.variables.code;
    }

    /** Signs up and completes Profile Setup. Returns the user: `{ id, phone, name }`. */
    async function signUp({
        phone = createPhoneNumber(),
        name = 'Test User',
        language = 'en',
        skills = [],
        home = AREAS.madhapur,
        inviteCode,
        isSupport = false,
    } = {}) {
        await callAction(null, 'sendSignInCode', { phone, language, inviteCode });
        const code = await getLatestCode(phone);
        const { userId } = await callAction(null, 'verifySignInCode', {
            phone,
            language,
            inviteCode,
            code,
        });
        await getAuth().createUser({ uid: userId });
        await Promise.all([
            getAuth().setCustomUserClaims(userId, isSupport ? { support: true } : null),
            getRef('users', userId).update({ name, skills }),
            getAccountRef(userId).update({
                homeLat: home.lat,
                homeLng: home.lng,
                homeLabel: home.areaNames.en,
                homeNames: home.areaNames,
                termsVersion: TERMS_VERSION,
            }),
        ]);
        if (skills.length > 0) {
            await refreshAlertSubscription(userId);
        }
        return { id: userId, phone, name };
    }

    /** A faster signUp: one write, with no one-time code, no profile and no Auth user. */
    async function createUser({ referrerId = null } = {}) {
        const phone = parseMobile(createPhoneNumber());
        const id = await runTransaction((transaction) =>
            createAccount(transaction, { phone, language: 'en', referrerId }),
        );
        return { id, phone, name: 'Test User' };
    }

    async function createSupportAgent() {
        const agent = await createUser();
        await getAuth().createUser({ uid: agent.id });
        await getAuth().setCustomUserClaims(agent.id, { support: true });
        return agent;
    }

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
        completeJob,
        createJob,
        createSupportAgent,
        createTaskInput,
        createUser,
        getLatestCode,
        makeOffer,
        payOrder,
        postTask,
        savePayoutDetails,
        sendEvent,
        sendMessage,
        signUp,
        startCheckout,
        startExtraCheckout,
        submitReport,
        withdrawOffer,
    };
}

module.exports = { captureChange, createDriver, createPhoneNumber };
