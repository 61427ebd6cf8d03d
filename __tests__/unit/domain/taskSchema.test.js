const { DAY_MS, MINUTE_MS } = require('../../../functions/domain/durations');
const { createTaskSchema } = require('../../../functions/domain/taskSchema');

const NOW = Date.UTC(2027, 0, 1);
const LOCATION = { lat: 17.44, lng: 78.39, areaNames: { en: 'Madhapur' } };
const VALID_TASK = {
    title: 'Logo touch-up',
    category: 'other',
    description: '',
    budgetPaise: 80000,
    negotiable: true,
    mode: 'online',
    location: null,
    deadline: NOW + DAY_MS,
};
const taskSchema = createTaskSchema(() => NOW);

test('keeps markup characters in a title', () => {
    const title = 'A/C & "fan" <b>';
    expect(taskSchema.parse({ ...VALID_TASK, title }).title).toBe(title);
});

test.each([
    ['titleTooShort', { title: '     ' }],
    ['titleTooShort', { title: '\u200b'.repeat(6) }],
    ['titleTooLong', { title: 'a'.repeat(81) }],
    ['categoryRequired', { category: 'astronaut' }],
    ['descriptionTooLong', { description: 'a'.repeat(2001) }],
    ['amountTooLow', { budgetPaise: 4999 }],
    ['amountTooHigh', { budgetPaise: 10000001 }],
    ['deadlineTooSoon', { deadline: NOW + 59 * MINUTE_MS }],
    ['deadlineTooFar', { deadline: NOW + 91 * DAY_MS }],
    ['locationRequired', { mode: 'in_person' }],
    ['locationNotAllowed', { location: LOCATION }],
    ['locationOutsideIndia', { mode: 'in_person', location: { ...LOCATION, lat: 51, lng: 0 } }],
])('reports %s for case %#', (expectedReason, overrides) => {
    const { error } = taskSchema.safeParse({ ...VALID_TASK, ...overrides });
    expect(error.issues.map((issue) => issue.message)).toEqual([expectedReason]);
});

test('checks the deadline against the time of parsing', () => {
    let now = NOW;
    const schema = createTaskSchema(() => now);
    now += 10 * MINUTE_MS;
    const { error } = schema.safeParse({ ...VALID_TASK, deadline: NOW + 65 * MINUTE_MS });
    expect(error.issues[0].message).toBe('deadlineTooSoon');
});
