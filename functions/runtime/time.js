const { getService } = require('../services');

function getNow() {
    return new Date(getService('clock').now());
}

function addMs(date, durationMs) {
    return new Date(date.getTime() + durationMs);
}

function getLaterDate(first, second) {
    return first > second ? first : second;
}

/** Returns when to poll next: the interval doubles with the time elapsed since `startedAt`. */
function getBackoffTime(startedAt, minDelayMs, maxDelayMs) {
    const now = getNow();
    return addMs(now, Math.min(Math.max(now - startedAt, minDelayMs), maxDelayMs));
}

module.exports = { addMs, getBackoffTime, getLaterDate, getNow };
