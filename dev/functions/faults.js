const { getRecord, getRef } = require('../../functions/runtime/database');
const { FAULT_MODES } = require('../faultModes');

const DEFAULT_FAULTS = Object.fromEntries(
    Object.entries(FAULT_MODES).map(([name, modes]) => [name, modes[0]]),
);

// Each function runs in its own process, so the modes are shared through Firestore.
async function getFaults() {
    return { ...DEFAULT_FAULTS, ...(await getRecord(getRef('fakeSettings', 'faults'))) };
}

async function setFaults(faults) {
    await getRef('fakeSettings', 'faults').set(faults, { merge: true });
}

module.exports = { DEFAULT_FAULTS, getFaults, setFaults };
