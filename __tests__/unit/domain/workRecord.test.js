const { getCompletionRate } = require('../../../functions/domain/workRecord');

test.each([
    ['is hidden before five completed tasks', 4, 0, 9, null],
    ['counts tasks completed in both roles', 3, 2, 0, 100],
    ['never rounds up to 100', 999, 0, 1, 99],
])('the completion rate %s', (_, jobsDone, tasksCompleted, cancellationCount, expectedRate) => {
    expect(getCompletionRate({ jobsDone, tasksCompleted, cancellationCount })).toBe(expectedRate);
});
