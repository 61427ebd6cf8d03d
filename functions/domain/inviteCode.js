const { z } = require('zod');
const { normaliseDigits } = require('./text');

const REFERRAL_REWARD_CREDITS = 2;
// No vowels, so a code spells no word, and no characters that are confused when read aloud.
// Both lengths divide 256, so a random byte selects uniformly.
const CODE_LETTERS = 'CFGHJKLMPQRSTWXY';
const CODE_DIGITS = '23456789';
const GROUP_LENGTH = 4;
const INVITE_CODE_LENGTH = 2 * GROUP_LENGTH;

/** Maps INVITE_CODE_LENGTH random bytes to four letters followed by four digits. */
function createInviteCode(randomBytes) {
    return Array.from(randomBytes, (byte, index) => {
        const alphabet = index < GROUP_LENGTH ? CODE_LETTERS : CODE_DIGITS;
        return alphabet[byte % alphabet.length];
    }).join('');
}

function formatInviteCode(code) {
    return `${code.slice(0, GROUP_LENGTH)} ${code.slice(GROUP_LENGTH)}`;
}

const inviteCodeSchema = z
    .string()
    .max(40, 'inviteCodeFormat')
    .transform((text) => normaliseDigits(text).replace(/[\s-]/g, '').toUpperCase())
    .pipe(z.string().regex(/^[A-Z]{4}\d{4}$/, 'inviteCodeFormat'));

module.exports = {
    INVITE_CODE_LENGTH,
    REFERRAL_REWARD_CREDITS,
    createInviteCode,
    formatInviteCode,
    inviteCodeSchema,
};
