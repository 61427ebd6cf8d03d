const {
    getDayKey,
    getHourOfDay,
    getMonthKey,
    getWeekKey,
} = require('../../../functions/domain/indiaTime');

// The first instant of Monday 1 March 2027 in India.
const MIDNIGHT_MS = Date.parse('2027-03-01T00:00:00+05:30');

test.each([
    ['hour', getHourOfDay, 23, 0],
    ['day', getDayKey, '2027-02-28', '2027-03-01'],
    ['week', getWeekKey, '2027-02-22', '2027-03-01'],
    ['month', getMonthKey, '2027-02', '2027-03'],
])('the %s changes at midnight in India', (_, getKey, expectedBefore, expectedAfter) => {
    expect(getKey(MIDNIGHT_MS - 1)).toBe(expectedBefore);
    expect(getKey(MIDNIGHT_MS)).toBe(expectedAfter);
});

test('a week can start in the previous year', () => {
    expect(getWeekKey(Date.UTC(2027, 0, 1))).toBe('2026-12-28');
});
