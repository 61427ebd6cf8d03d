const { DAY_MS, HOUR_MS } = require('./durations');

// India has one time zone and no daylight saving time.
const UTC_OFFSET_MS = 5.5 * HOUR_MS;

/** Returns a Date whose UTC fields are the wall-clock fields of `timeMs` in India. */
function toWallClock(timeMs) {
    return new Date(timeMs + UTC_OFFSET_MS);
}

/** Returns "YYYY-MM-DD". */
function getDayKey(timeMs) {
    return toWallClock(timeMs).toISOString().slice(0, 10);
}

/** Returns the day key of the Monday that starts the week. */
function getWeekKey(timeMs) {
    const daysSinceMonday = (toWallClock(timeMs).getUTCDay() + 6) % 7;
    return getDayKey(timeMs - daysSinceMonday * DAY_MS);
}

/** Returns "YYYY-MM". */
function getMonthKey(timeMs) {
    return getDayKey(timeMs).slice(0, 7);
}

function getHourOfDay(timeMs) {
    return toWallClock(timeMs).getUTCHours();
}

module.exports = { getDayKey, getHourOfDay, getMonthKey, getWeekKey };
