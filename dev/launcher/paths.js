const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.output');

/** Returns the directory of the emulator export, the fake clock's offset and the fake media. */
function getStateDirectory() {
    return process.env.SAMEEP_STATE_DIRECTORY ?? path.join(OUTPUT_DIRECTORY, 'dev');
}

module.exports = { OUTPUT_DIRECTORY, ROOT_DIRECTORY, getStateDirectory };
