const { existsSync, readFileSync, renameSync, writeFileSync } = require('node:fs');
const path = require('node:path');

/** Creates a clock shared by all processes. Its offset is a file because now() is synchronous. */
function createFileClock(stateDirectory) {
    const offsetPath = path.join(stateDirectory, 'clock-offset');
    const getOffsetMs = () =>
        existsSync(offsetPath) ? Number(readFileSync(offsetPath, 'utf8')) : 0;
    return {
        getOffsetMs,
        now: () => Date.now() + getOffsetMs(),
        advance(durationMs) {
            // The rename is atomic, so no other process reads a truncated file.
            writeFileSync(`${offsetPath}.next`, String(getOffsetMs() + durationMs));
            renameSync(`${offsetPath}.next`, offsetPath);
        },
    };
}

function createMemoryClock(initialOffsetMs = 0) {
    let offsetMs = initialOffsetMs;
    return {
        now: () => Date.now() + offsetMs,
        advance(durationMs) {
            offsetMs += durationMs;
        },
    };
}

/** Creates a clock that ignores real time and gains 1 ms per reading, so that a run can be replayed. */
function createSteppingClock() {
    let nowMs = 0;
    return {
        now() {
            nowMs += 1;
            return nowMs;
        },
        advance(durationMs) {
            nowMs += durationMs;
        },
    };
}

module.exports = { createFileClock, createMemoryClock, createSteppingClock };
