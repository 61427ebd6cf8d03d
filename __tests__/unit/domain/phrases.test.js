const { PHRASES, listPhraseKeys } = require('../../../functions/domain/phrases');
const { PARTIES, TASK_STATUSES } = require('../../../functions/domain/taskStates');

const TASK = { status: 'open', mode: 'in_person', negotiable: true };

test('every phrase is offered to some role in some status', () => {
    const offeredKeys = TASK_STATUSES.flatMap((status) =>
        PARTIES.flatMap((role) => listPhraseKeys({ ...TASK, status }, role)),
    );
    expect(new Set(offeredKeys)).toEqual(new Set(Object.keys(PHRASES)));
});

test.each([
    ['counterOffer', 'poster', {}, true],
    ['counterOffer', 'poster', { negotiable: false }, false],
    ['counterOffer', 'helper', {}, false],
    ['atGate', 'helper', { status: 'assigned' }, true],
    ['atGate', 'helper', { status: 'assigned', mode: 'online' }, false],
    ['atGate', 'helper', { status: 'open' }, false],
])('%s for the %s on task %j is offered: %s', (key, role, fields, isOffered) => {
    expect(listPhraseKeys({ ...TASK, ...fields }, role).includes(key)).toBe(isOffered);
});

test('a cancelled task offers only the general replies', () => {
    expect(listPhraseKeys({ ...TASK, status: 'cancelled' }, 'poster')).toEqual([
        'yes',
        'no',
        'thanks',
    ]);
});
