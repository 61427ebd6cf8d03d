const { normaliseDigits } = require('./text');

const PAISE_PER_RUPEE = 100;
const MIN_AMOUNT_PAISE = 50 * PAISE_PER_RUPEE;
const MAX_AMOUNT_PAISE = 100000 * PAISE_PER_RUPEE;
const MIN_FEE_PAISE = 10 * PAISE_PER_RUPEE;
const FEE_PERCENT = 5;
const AMOUNT_STEPS_PAISE = [10, 20, 50, 100, 200, 500, 1000, 5000].map(
    (rupees) => rupees * PAISE_PER_RUPEE,
);

const CURRENCY_WORD = '(?:₹|inr|rupees?|rs\\.?|रुपये|रुपए|रु\\.?|రూపాయలు|రూ\\.?)';
const CURRENCY_PREFIX = new RegExp(`^${CURRENCY_WORD}\\s*`, 'i');
const CURRENCY_SUFFIX = new RegExp(`\\s*(?:/-)?\\s*${CURRENCY_WORD}?$`, 'i');
// Ungrouped digits, Indian grouping (1,00,000) or Western grouping (100,000).
const VALID_AMOUNT =
    /^(\d{1,12}|\d{1,2}(?:,\d{2}){0,4},\d{3}|\d{1,3}(?:,\d{3}){1,3})(?:\.(\d{0,2}))?$/;
const AMOUNT_ERROR_PATTERNS = [
    { reason: 'amountRequired', pattern: /^$/ },
    { reason: 'amountNegative', pattern: /^[-−–]/ },
    { reason: 'amountIsRange', pattern: /\d\s*(?:[-–~]|to)\s*\d/i },
    { reason: 'amountTooManyDecimals', pattern: /^[\d,]*\.\d{3,}$/ },
    { reason: 'amountCommaMisplaced', pattern: /^[\d.]*,[\d,.]*$/ },
    { reason: 'amountTooHigh', pattern: /^\d+$/ },
];

/** Returns the service fee on `paise`: 5% rounded half up to the paisa, and at least ₹10. */
function feeFor(paise) {
    return Math.max(MIN_FEE_PAISE, Math.floor((paise * FEE_PERCENT + 50) / 100));
}

/**
 * Returns the sums of a checkout. `feePaise` is the fee charged after any waiver. For an extra on
 * top of `earlierPaise`, the fee is that on the new total less that on the old.
 */
function getCheckoutTotals(amountPaise, useCredit, earlierPaise = 0) {
    const earlierFeePaise = earlierPaise > 0 ? feeFor(earlierPaise) : 0;
    const fullFeePaise = feeFor(earlierPaise + amountPaise) - earlierFeePaise;
    const waivedPaise = useCredit ? fullFeePaise : 0;
    const feePaise = fullFeePaise - waivedPaise;
    return { amountPaise, feePaise, waivedPaise, totalPaise: amountPaise + feePaise };
}

/** Returns the amounts that are `stepCounts` round steps from `basePaise`, within the limits. */
function listNearbyAmounts(basePaise, stepCounts = [-1, 0, 1, 2]) {
    const stepPaise =
        AMOUNT_STEPS_PAISE.findLast((step) => step <= basePaise / 8) ?? AMOUNT_STEPS_PAISE[0];
    return stepCounts
        .map((stepCount) => basePaise + stepCount * stepPaise)
        .filter((paise) => paise >= MIN_AMOUNT_PAISE && paise <= MAX_AMOUNT_PAISE);
}

function stripCurrency(text) {
    return normaliseDigits(text).replace(CURRENCY_PREFIX, '').replace(CURRENCY_SUFFIX, '');
}

/** Returns the paise in a typed rupee amount, or null if `text` is invalid or ambiguous. */
function parseRupees(text) {
    const match = stripCurrency(text).match(VALID_AMOUNT);
    if (!match) {
        return null;
    }
    const [, rupees, fraction = ''] = match;
    return Number(rupees.replaceAll(',', '')) * PAISE_PER_RUPEE + Number(fraction.padEnd(2, '0'));
}

function getAmountErrorReason(text) {
    const amountText = stripCurrency(text);
    const match = AMOUNT_ERROR_PATTERNS.find(({ pattern }) => pattern.test(amountText));
    return match?.reason ?? 'amountNotNumeric';
}

/** Returns `paise` as the ungrouped text of an amount field: "800" or "1024.30". */
function toAmountText(paise) {
    const rupees = Math.floor(paise / PAISE_PER_RUPEE);
    const fraction = paise % PAISE_PER_RUPEE;
    return fraction === 0 ? String(rupees) : `${rupees}.${String(fraction).padStart(2, '0')}`;
}

// Groups digits without Intl, whose output on Hermes depends on the device's ICU data.
function formatRupees(paise) {
    const groupedText = toAmountText(Math.abs(paise)).replace(/\B(?=(?:\d{2})*\d{3}(?!\d))/g, ',');
    return `${paise < 0 ? '−' : ''}₹${groupedText}`;
}

module.exports = {
    MAX_AMOUNT_PAISE,
    MIN_AMOUNT_PAISE,
    PAISE_PER_RUPEE,

    feeFor,
    formatRupees,
    getAmountErrorReason,
    getCheckoutTotals,
    listNearbyAmounts,
    parseRupees,
    toAmountText,
};
