const { isQuietTime } = require('../domain/alertSettings');
const { shownKm } = require('../domain/geo');
const { addNotice } = require('../notices/notices');
const {
    getAccountRef,
    getCollection,
    getRecord,
    getRef,
    listRecords,
    runTransaction,
} = require('../runtime/database');
const { addMs, getNow } = require('../runtime/time');
const { listTaskAlertKeys } = require('./alertSubscriptions');

const MAX_ALERTS_PER_TASK = 50;
// Cells overshoot a radius and some helpers are in quiet hours, so more are read than are told.
const MAX_CANDIDATES_PER_TASK = 150;
const MAX_INVITATIONS_PER_TASK = 20;

function isAlertRecipient({ id, home, alerts, blockedIds }, task, excludedIds) {
    return (
        !excludedIds.includes(id) &&
        !blockedIds.includes(task.posterId) &&
        !isQuietTime(alerts, getNow().getTime()) &&
        (task.mode === 'online' || shownKm(home, task) <= alerts.radiusKm)
    );
}

/** Takes subscribers in queue order up to the cap. `examinedIds` also holds those passed over. */
async function selectSubscribers(task, excludedIds) {
    const candidates = await listRecords(
        getCollection('alertSubscriptions')
            .where('keys', 'array-contains-any', listTaskAlertKeys(task))
            .orderBy('queuedAt')
            .select('home', 'alerts', 'blockedIds')
            .limit(MAX_CANDIDATES_PER_TASK),
    );
    const selected = candidates
        .filter((candidate) => isAlertRecipient(candidate, task, excludedIds))
        .slice(0, MAX_ALERTS_PER_TASK);
    const examinedCount =
        selected.length < MAX_ALERTS_PER_TASK
            ? candidates.length
            : candidates.indexOf(selected.at(-1)) + 1;
    return {
        selectedIds: selected.map(({ id }) => id),
        examinedIds: candidates.slice(0, examinedCount).map(({ id }) => id),
    };
}

/** Returns the helper of a completed source task, and otherwise its bidders who were not hired. */
async function listEarlierHelperIds(sourceTask) {
    if (sourceTask.status === 'completed') {
        return [sourceTask.helperId];
    }
    const offers = await listRecords(
        getCollection('offers')
            .where('taskId', '==', sourceTask.id)
            .where('status', '==', 'declined')
            .limit(MAX_INVITATIONS_PER_TASK),
    );
    return offers.map((offer) => offer.helperId);
}

async function canInvite(helperId, posterId) {
    const [{ deleted, suspended }, { blockedIds }] = await Promise.all([
        getRecord(getRef('users', helperId)),
        getRecord(getAccountRef(helperId)),
    ]);
    return !deleted && !suspended && !blockedIds.includes(posterId);
}

async function selectInvitees(sourceTask, excludedIds) {
    const helperIds = await listEarlierHelperIds(sourceTask);
    const eligibility = await Promise.all(
        helperIds.map((helperId) => canInvite(helperId, sourceTask.posterId)),
    );
    return helperIds.filter((id, index) => eligibility[index] && !excludedIds.includes(id));
}

/** Alerts the matching helpers of a new task, once, and records how many were told. */
async function handleTaskCreated({ params: { taskId } }) {
    const taskRef = getRef('tasks', taskId);
    const task = await getRecord(taskRef);
    if (task.status !== 'open' || task.alertedCount !== null) {
        return;
    }
    const { blockedIds } = await getRecord(getAccountRef(task.posterId));
    const sourceTask = task.sourceTaskId && (await getRecord(getRef('tasks', task.sourceTaskId)));
    const inviteeIds = sourceTask ? await selectInvitees(sourceTask, blockedIds) : [];
    const absentHelperIds = sourceTask?.repostId === taskId ? [sourceTask.helperId] : [];
    const { selectedIds, examinedIds } = await selectSubscribers(task, [
        task.posterId,
        ...blockedIds,
        ...inviteeIds,
        ...absentHelperIds,
    ]);

    await runTransaction(async (transaction) => {
        if ((await transaction.get(taskRef)).alertedCount !== null) {
            return;
        }
        const notice = {
            values: { title: task.title, amount: task.budgetPaise },
            link: `task/${taskId}`,
        };
        inviteeIds.forEach((userId) =>
            addNotice(transaction, userId, { ...notice, type: 'taskInvitation' }),
        );
        selectedIds.forEach((userId) =>
            addNotice(transaction, userId, { ...notice, type: 'taskAlert' }),
        );
        transaction.update(taskRef, { alertedCount: inviteeIds.length + selectedIds.length });
    });
    // Moves them to the back of the queue in the same order, because a tie is broken by user id.
    // An update fails if the user has just unsubscribed.
    const now = getNow();
    await Promise.allSettled(
        examinedIds.map((userId, index) =>
            getRef('alertSubscriptions', userId).update({ queuedAt: addMs(now, index) }),
        ),
    );
}

module.exports = { MAX_ALERTS_PER_TASK, handleTaskCreated };
