const { randomBytes, randomInt } = require('node:crypto');

/** Returns 24 hexadecimal characters (96 bits). */
function createRandomId() {
    return randomBytes(12).toString('hex');
}

function createDigitCode(digitCount) {
    return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

module.exports = { createDigitCode, createRandomId };
