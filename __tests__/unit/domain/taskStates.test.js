const { createEventSchemas } = require('../../../functions/domain/eventSchemas');
const {
    ACTIVE_STATUSES,
    PARTIES,
    TASK_STATUSES,
    TASK_TRANSITIONS,
    getEffectiveStatus,
    getTaskRole,
    listTransitions,
} = require('../../../functions/domain/taskStates');

describe('TASK_TRANSITIONS', () => {
    test('reaches exactly the listed statuses', () => {
        expect(new Set(TASK_TRANSITIONS.map(({ to }) => to))).toEqual(new Set(TASK_STATUSES));
    });

    test('holds money exactly when a task becomes active or an extra is paid', () => {
        expect(TASK_TRANSITIONS.filter(({ money }) => money === 'hold')).toEqual(
            TASK_TRANSITIONS.filter(
                ({ from, event, to }) =>
                    (event === 'payExtra' || !ACTIVE_STATUSES.includes(from)) &&
                    ACTIVE_STATUSES.includes(to),
            ),
        );
    });

    test('releases or refunds on every exit from the active statuses', () => {
        const exits = TASK_TRANSITIONS.filter(
            ({ from, to }) => ACTIVE_STATUSES.includes(from) && !ACTIVE_STATUSES.includes(to),
        );
        expect(exits.map(({ money }) => money)).toEqual(
            exits.map(({ to }) => (to === 'completed' ? 'release' : 'refund')),
        );
    });

    test("has a schema for each of the parties' events", () => {
        const partyRows = TASK_TRANSITIONS.filter(({ roles }) =>
            roles.some((role) => PARTIES.includes(role)),
        );
        expect(new Set(partyRows.map(({ event }) => event))).toEqual(
            new Set(['edit', ...Object.keys(createEventSchemas(Date.now))]),
        );
    });
});

test.each([
    ['open', 'poster', ['edit', 'cancel']],
    ['assigned', 'poster', ['proposeTime', 'raiseIssue', 'cancel', 'reportNoShow']],
    [
        'assigned',
        'helper',
        ['proposeTime', 'onMyWay', 'start', 'requestExtra', 'markDone', 'raiseIssue', 'withdraw'],
    ],
    ['done_pending', 'poster', ['confirm', 'requestChanges', 'raiseIssue']],
    ['done_pending', 'helper', ['raiseIssue']],
    ['disputed', 'poster', []],
    ['disputed', 'helper', ['answerIssue']],
    ['completed', 'poster', []],
])('a task in %s offers the %s %j', (status, role, expectedEvents) => {
    const task = { status, mode: 'in_person', deliveryCount: 0, statementRoles: ['poster'] };
    const transitions = listTransitions(task, role);
    expect(transitions.map(({ event }) => event)).toEqual(expectedEvents);
});

test.each([
    ['user1', 'poster'],
    ['user2', 'helper'],
    ['user3', null],
])('getTaskRole of %s is %s', (userId, expectedRole) => {
    expect(getTaskRole({ posterId: 'user1', helperId: 'user2' }, userId)).toBe(expectedRole);
});

test.each([
    ['open', 999, 'open'],
    ['open', 1000, 'expired'],
    ['assigned', 1000, 'assigned'],
])('with deadline 1000, a task in %s at %i is %s', (status, nowMs, expectedStatus) => {
    expect(getEffectiveStatus({ status, deadline: 1000 }, nowMs)).toBe(expectedStatus);
});
