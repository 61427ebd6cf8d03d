const { DAY_MS } = require('../../functions/domain/durations');
const { getCollection, listRecords } = require('../../functions/runtime/database');

const SHEET_LIFETIME_MS = DAY_MS;

// Ids are not seeded, so only the order of creation is the same on a replay.
async function listByStatus(collectionId, statuses) {
    const records = await listRecords(getCollection(collectionId).where('status', 'in', statuses));
    return records.sort((first, second) => first.createdAt - second.createdAt);
}

/** Creates the `listTargets` of the tasks in one of `statuses`. */
function selectTasks(...statuses) {
    return () => listByStatus('tasks', statuses);
}

async function listTasksWithExtra() {
    const tasks = await listByStatus('tasks', ['assigned', 'done_pending']);
    return tasks.filter(({ extraId }) => extraId);
}

async function listOverdueTasks({ clock }) {
    const nowMs = clock.now();
    return (await listByStatus('tasks', ['assigned'])).filter(({ dueAt }) => dueAt <= nowMs);
}

function listPendingOffers() {
    return listByStatus('offers', ['pending']);
}

function listOpenCases() {
    return listByStatus('supportCases', ['open']);
}

function listUsers({ users }) {
    return users;
}

/** Includes paid and closed orders, whose sheets a poster can still submit. */
function listCheckouts({ checkouts, clock }) {
    return checkouts.filter(({ openedAtMs }) => clock.now() - openedAtMs < SHEET_LIFETIME_MS);
}

module.exports = {
    listCheckouts,
    listOpenCases,
    listOverdueTasks,
    listPendingOffers,
    listTasksWithExtra,
    listUsers,
    selectTasks,
};
