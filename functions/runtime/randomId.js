const { randomBytes } = require('node:crypto');

/** Returns 24 hexadecimal characters (96 bits). */
function createRandomId() {
    return randomBytes(12).toString('hex');
}

module.exports = { createRandomId };
