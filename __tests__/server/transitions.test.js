const { DAY_MS } = require('../../functions/domain/durations');
const { EVENT_SCHEMAS } = require('../../functions/domain/eventSchemas');
const { PARTIES, TASK_STATUSES, TASK_TRANSITIONS } = require('../../functions/domain/taskStates');
const { SERVER_LOCALES } = require('../../functions/locales');
const {
    getCollectionGroup,
    listRecords,
    runTransaction,
} = require('../../functions/runtime/database');
const { applyTaskEvent } = require('../../functions/tasks/applyTaskEvent');
const { getDocument, getStatus, listDocuments, listTimelineEvents } = require('./harness/records');
const { ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

// A new event needs an entry here if it takes details, or in EVENT_CAUSES if no user sends it.
const EVENT_DETAILS = { raiseIssue: ISSUE, answerIssue: ISSUE };
const EVENT_CAUSES = {
    edit: (job, role) => driver.saveTask({ ...job, poster: job[role] }, { budgetPaise: 90000 }),
    assign: async ({ poster, helper, taskId }) =>
        driver.payOrder(poster, await driver.startCheckout(poster, taskId, helper)),
    expire: () => driver.advanceClock(DAY_MS),
    remindOverdue: () => driver.advanceClock(2 * DAY_MS),
    escalate: () => driver.advanceClock(8 * DAY_MS),
    remindRelease: () => driver.advanceClock(2 * DAY_MS),
    autoComplete: () => driver.advanceClock(3 * DAY_MS),
    resolveRelease: ({ taskId }) => driver.decideCase(`dispute_${taskId}`, 'release'),
    resolveRefund: ({ taskId }) => driver.decideCase(`dispute_${taskId}`, 'refund'),
    async chargeback() {
        const [{ gatewayOrderId }] = await listDocuments('payments');
        await driver.services.payments.chargeBack({ orderId: gatewayOrderId });
        await driver.runSchedules();
    },
};
const PATHS_BY_STATUS = {
    open: [],
    expired: [['expire']],
    assigned: [['assign']],
    cancelled: [['assign'], ['cancel', 'poster']],
    disputed: [['assign'], ['escalate']],
    done_pending: [['assign'], ['markDone', 'helper']],
    completed: [['assign'], ['markDone', 'helper'], ['confirm', 'poster']],
};
const PAYMENT_STATUS_BY_MONEY = { hold: 'paid', release: 'released', refund: 'refunded' };
const TRANSFERS_BY_MONEY = {
    release: [{ kind: 'payout', amountPaise: 80000 }],
    refund: [{ kind: 'refund', amountPaise: 84000 }],
};

const ALL_EVENTS = [...new Set(TASK_TRANSITIONS.map(({ event }) => event))];
const ALL_ROLES = [...new Set(TASK_TRANSITIONS.flatMap(({ roles }) => roles))];
const USER_EVENTS = ['edit', ...Object.keys(EVENT_SCHEMAS)];

function causeEvent(job, event, role) {
    return event in EVENT_SCHEMAS
        ? driver.sendEvent(job[role], job.taskId, event, EVENT_DETAILS[event])
        : EVENT_CAUSES[event](job, role);
}

async function createJobInStatus(status) {
    const job = await driver.createOfferedTask();
    for (const [event, role] of PATHS_BY_STATUS[status]) {
        await causeEvent(job, event, role);
    }
    const task = await getDocument('tasks', job.taskId);
    expect(task.status).toBe(status);
    return { ...job, task };
}

function listRefusedRequests(status, events, roles) {
    const rows = TASK_TRANSITIONS.filter(({ from }) => from === status);
    return events
        .flatMap((event) => roles.map((role) => ({ event, role })))
        .filter(
            ({ event, role }) =>
                !rows.some((row) => row.event === event && row.roles.includes(role)),
        );
}

async function listUntranslatedNotices() {
    const texts = SERVER_LOCALES.en.notices;
    const notices = await listRecords(getCollectionGroup('notices'));
    return notices.filter(
        ({ type, values }) => !texts[type] && !texts[`${type}_${values.context}`],
    );
}

test.each(TASK_TRANSITIONS.flatMap((row) => row.roles.map((role) => ({ ...row, role }))))(
    '$event by $role takes $from to $to',
    async ({ from, event, role, to, money }) => {
        const job = await createJobInStatus(from);
        const [earlierPayment] = await listDocuments('payments');
        await causeEvent(job, event, role);

        const [payment] = await listDocuments('payments');
        expect(await getStatus('tasks', job.taskId)).toBe(to);
        expect((await listTimelineEvents(job.taskId)).at(-1)).toBe(event);
        expect(payment?.status).toBe(PAYMENT_STATUS_BY_MONEY[money] ?? earlierPayment?.status);
        expect(await listDocuments('transfers')).toMatchObject(TRANSFERS_BY_MONEY[money] ?? []);
        expect(await listUntranslatedNotices()).toEqual([]);
    },
);

test.each(TASK_STATUSES)('%s refuses every other event that a user can send', async (status) => {
    const job = { ...(await createJobInStatus(status)), stranger: await driver.createUser() };
    for (const { event, role } of listRefusedRequests(status, USER_EVENTS, [
        ...PARTIES,
        'stranger',
    ])) {
        const reason = await causeEvent(job, event, role).catch((error) => error.details.reason);
        expect({ event, role, reason }).toEqual({
            event,
            role,
            reason: expect.stringMatching(/^(eventNotAllowed|notAllowed)$/),
        });
    }
    expect(await getDocument('tasks', job.taskId)).toEqual(job.task);
});

test.each(TASK_STATUSES)('%s refuses every event and role that has no row', async (status) => {
    for (const request of listRefusedRequests(status, ALL_EVENTS, ALL_ROLES)) {
        const task = { id: 'task1', status, statementRoles: [] };
        const reason = await runTransaction((transaction) =>
            applyTaskEvent(transaction, task, request),
        ).catch((error) => error.reason);
        expect({ ...request, reason }).toEqual({ ...request, reason: 'eventNotAllowed' });
    }
});
