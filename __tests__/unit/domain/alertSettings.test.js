const { DEFAULT_ALERT_SETTINGS, isQuietTime } = require('../../../functions/domain/alertSettings');

function parseIndiaTime(time) {
    return Date.parse(`2027-03-01T${time}:00+05:30`);
}

test.each([
    [22, 7, '21:59', false],
    [22, 7, '22:00', true],
    [22, 7, '00:00', true],
    [22, 7, '06:59', true],
    [22, 7, '07:00', false],
    [13, 15, '14:00', true],
    [13, 15, '03:00', false],
    [9, 9, '09:00', false],
])('isQuietTime from %i to %i at %s is %s', (quietFromHour, quietToHour, time, isQuiet) => {
    const settings = { hasQuietHours: true, quietFromHour, quietToHour };
    expect(isQuietTime(settings, parseIndiaTime(time))).toBe(isQuiet);
});

test('the default settings have no quiet hours', () => {
    expect(isQuietTime(DEFAULT_ALERT_SETTINGS, parseIndiaTime('23:00'))).toBe(false);
});
