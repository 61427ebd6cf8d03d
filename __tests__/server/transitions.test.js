const { AREAS } = require('../../dev/sample/areas');
const { DAY_MS } = require('../../functions/domain/durations');
const { createEventSchemas } = require('../../functions/domain/eventSchemas');
const { PARTIES, TASK_STATUSES, TASK_TRANSITIONS } = require('../../functions/domain/taskStates');
const { runTransaction } = require('../../functions/runtime/database');
const { applyTaskEvent } = require('../../functions/tasks/applyTaskEvent');
const { expectRefusal } = require('./harness/expectRefusal');
const {
    getDocument,
    getStartCode,
    getStatus,
    listDocuments,
    listTimelineEvents,
} = require('./harness/records');
const { EXTRA, ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

const EVENT_SCHEMAS = createEventSchemas(driver.clock.now);
// Still in the future at the end of each path below.
const PROPOSED_OFFSET_MS = 30 * DAY_MS;

// A new event needs an entry here if it takes details, or in EVENT_CAUSES if no user sends it.
const EVENT_DETAILS = {
    proposeTime: ({ time }) => ({ time }),
    acceptTime: ({ time }) => ({ time }),
    start: async ({ taskId }) => ({ code: (await getStartCode(taskId)) ?? '0000' }),
    requestExtra: () => EXTRA,
    requestChanges: () => ISSUE,
    raiseIssue: () => ISSUE,
    answerIssue: () => ISSUE,
};
const EVENT_CAUSES = {
    edit: (job, role) => driver.saveTask({ ...job, poster: job[role] }, { budgetPaise: 90000 }),
    assign: async ({ poster, helper, taskId }) =>
        driver.payOrder(poster, await driver.startCheckout(poster, taskId, helper)),
    payExtra: (job) => driver.payExtra(job),
    hide: async ({ poster, helper, taskId }) =>
        driver.decideCase(
            await driver.submitReport(helper, poster, { subject: 'task', taskId }),
            'hide',
        ),
    async restore({ poster }) {
        const [{ id: sanctionId }] = await listDocuments('users', poster.id, 'sanctions');
        await driver.callAction(poster, 'submitAppeal', { sanctionId, text: ISSUE.text });
        await driver.decideCase(`appeal_${sanctionId}`, 'restore');
    },
    passDueTime: () => driver.clock.advance(DAY_MS),
    remindUpcoming: () => driver.advanceClock(PROPOSED_OFFSET_MS),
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
const OTHER_PARTY = { poster: 'helper', helper: 'poster' };
// The steps that make the `when` of a row true for `role`.
const PRECONDITIONS = {
    acceptTime: (role) => [['proposeTime', OTHER_PARTY[role]]],
    declineTime: (role) => [['proposeTime', OTHER_PARTY[role]]],
    declineExtra: () => [['requestExtra', 'helper']],
    payExtra: () => [['requestExtra', 'helper']],
    remindUpcoming: () => [
        ['proposeTime', 'helper'],
        ['acceptTime', 'poster'],
    ],
    reportNoShow: () => [['passDueTime']],
};
const PAYMENT_STATUS_BY_MONEY = { hold: 'paid', release: 'released', refund: 'refunded' };
const TRANSFERS_BY_MONEY = {
    release: [{ kind: 'payout', amountPaise: 80000 }],
    refund: [{ kind: 'refund', amountPaise: 84000 }],
};

const ALL_EVENTS = [...new Set(TASK_TRANSITIONS.map(({ event }) => event))];
const ALL_ROLES = [...new Set(TASK_TRANSITIONS.flatMap(({ roles }) => roles))];
const USER_EVENTS = ['edit', ...Object.keys(EVENT_SCHEMAS)];

async function causeEvent(job, event, role) {
    return event in EVENT_SCHEMAS
        ? driver.sendEvent(job[role], job.taskId, event, await EVENT_DETAILS[event]?.(job))
        : EVENT_CAUSES[event](job, role);
}

/** Returns the steps from an open task to a state in which the row applies. */
function getPathToRow({ from, event, role }) {
    if (event === 'restore') {
        return [['hide']];
    }
    // Each precondition is met while the task is assigned, which is the first step.
    return PATHS_BY_STATUS[from].toSpliced(1, 0, ...(PRECONDITIONS[event]?.(role) ?? []));
}

async function createJobInStatus(
    status,
    steps = PATHS_BY_STATUS[status],
    location = AREAS.madhapur,
) {
    const job = {
        ...(await driver.createOfferedTask({ location })),
        time: driver.clock.now() + PROPOSED_OFFSET_MS,
    };
    for (const [event, role] of steps) {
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

async function listPaymentStatuses() {
    return (await listDocuments('payments')).map(({ status }) => status);
}

test.each(TASK_TRANSITIONS.flatMap((row) => row.roles.map((role) => ({ ...row, role }))))(
    '$event by $role takes $from to $to',
    async ({ from, event, role, to, money }) => {
        const job = await createJobInStatus(from, getPathToRow({ from, event, role }));
        const expectedStatuses = [
            ...(await listPaymentStatuses()).map(
                (status) => PAYMENT_STATUS_BY_MONEY[money] ?? status,
            ),
            ...(money === 'hold' ? ['paid'] : []),
        ];
        await causeEvent(job, event, role);

        expect(await getStatus('tasks', job.taskId)).toBe(to);
        expect((await listTimelineEvents(job.taskId)).at(-1)).toBe(event);
        expect(await listPaymentStatuses()).toEqual(expectedStatuses);
        expect(await listDocuments('transfers')).toMatchObject(TRANSFERS_BY_MONEY[money] ?? []);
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

// prettier-ignore
test.each([
    ['acceptTime',   'poster', 'with no proposal',       []],
    ['acceptTime',   'helper', 'on their own proposal',  [['proposeTime', 'helper']]],
    ['declineTime',  'helper', 'with no proposal',       []],
    ['declineTime',  'poster', 'on their own proposal',  [['proposeTime', 'poster']]],
    ['acceptTime',   'poster', 'after a delivery',       [['proposeTime', 'helper'], ['markDone', 'helper'], ['requestChanges', 'poster']]],
    ['onMyWay',      'helper', 'a second time',          [['onMyWay', 'helper']]],
    ['onMyWay',      'helper', 'after the start',        [['start', 'helper']]],
    ['start',        'helper', 'a second time',          [['start', 'helper']]],
    ['requestExtra', 'helper', 'while another is open',  [['requestExtra', 'helper']]],
    ['declineExtra', 'poster', 'with no extra',          []],
    ['declineExtra', 'poster', 'after paying the extra', [['requestExtra', 'helper'], ['payExtra']]],
    ['cancel',       'poster', 'after a delivery',       [['markDone', 'helper'], ['requestChanges', 'poster']]],
    ['reportNoShow', 'poster', 'after a delivery',       [['markDone', 'helper'], ['requestChanges', 'poster']]],
    ['reportNoShow', 'poster', 'after the start',        [['start', 'helper'], ['passDueTime']]],
])('an assigned task refuses %s by the %s %s', async (event, role, _, steps) => {
    const job = await createJobInStatus('assigned', [['assign'], ...steps]);
    await expectRefusal(causeEvent(job, event, role), 'eventNotAllowed');
});

test.each(['onMyWay', 'start'])('an online task refuses %s', async (event) => {
    const job = await createJobInStatus('assigned', [['assign']], null);
    await expectRefusal(causeEvent(job, event, 'helper'), 'eventNotAllowed');
});
