const { getHourOfDay } = require('./indiaTime');

// The radii of both Nearby and task alerts.
const RADII_KM = [2, 5, 10, 25];
const DEFAULT_ALERT_SETTINGS = {
    isAvailable: true,
    radiusKm: 5,
    includesOnline: false,
    hasQuietHours: false,
    quietFromHour: 22,
    quietToHour: 7,
};

function isQuietTime({ hasQuietHours, quietFromHour, quietToHour }, timeMs) {
    // Counting from the start hour handles a period that crosses midnight.
    const getHoursSinceStart = (hour) => (hour - quietFromHour + 24) % 24;
    return (
        hasQuietHours && getHoursSinceStart(getHourOfDay(timeMs)) < getHoursSinceStart(quietToHour)
    );
}

module.exports = { DEFAULT_ALERT_SETTINGS, RADII_KM, isQuietTime };
