const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { statementSchema } = require('../domain/eventSchemas');
const { idSchema } = require('../domain/fieldSchemas');
const { addNotice } = require('../notices/notices');
const { openCase } = require('../notices/supportCases');
const { getAccountRef, getCollection, getRef, runTransaction } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('../tasks/applyTaskEvent');
const { setReviewHidden } = require('../tasks/reviews');

function getSanctionRef(userId, sanctionId) {
    return getRef('users', userId, 'sanctions', sanctionId);
}

/** Records what support did to `userId` and why, and tells them. Returns the sanction's id. */
function createSanction(
    transaction,
    userId,
    { action, text, hiddenTaskIds = [], hiddenReviewId = null },
) {
    const sanctionId = createRandomId();
    transaction.set(getSanctionRef(userId, sanctionId), {
        action,
        text,
        hiddenTaskIds,
        hiddenReviewId,
        status: 'active',
        createdAt: getNow(),
    });
    addNotice(transaction, userId, {
        type: 'sanction',
        values: { context: action },
        link: `sanction/${sanctionId}`,
    });
    return sanctionId;
}

function setSuspension(transaction, userId, suspensionId) {
    transaction.update(getRef('users', userId), { suspended: suspensionId !== null });
    transaction.update(getAccountRef(userId), { suspensionId });
}

function warnUser(transaction, { targetId }, text) {
    createSanction(transaction, targetId, { action: 'warn', text });
}

async function hideContent(transaction, { targetId, subject, taskId, reviewId }, text) {
    if (subject === 'review') {
        if ((await transaction.get(getRef('reviews', reviewId))).isHidden) {
            throw new RequestError('nothingToHide');
        }
        await setReviewHidden(transaction, reviewId, true);
        createSanction(transaction, targetId, { action: 'hide', text, hiddenReviewId: reviewId });
        return;
    }
    const task = subject === 'task' ? await transaction.get(getRef('tasks', taskId)) : null;
    if (task?.status !== 'open') {
        throw new RequestError('nothingToHide');
    }
    await applyTaskEvent(transaction, task, { event: 'hide', role: 'support' });
    createSanction(transaction, targetId, { action: 'hide', text, hiddenTaskIds: [taskId] });
}

// Jobs that hold money, and money already earned, are left as they are.
async function suspendUser(transaction, { targetId }, text) {
    const openTasks = await transaction.list(
        getCollection('tasks').where('posterId', '==', targetId).where('status', '==', 'open'),
    );
    for (const task of openTasks) {
        await applyTaskEvent(transaction, task, { event: 'hide', role: 'support' });
    }
    const hiddenTaskIds = openTasks.map(({ id }) => id);
    setSuspension(
        transaction,
        targetId,
        createSanction(transaction, targetId, { action: 'suspend', text, hiddenTaskIds }),
    );
}

function answerAppeal(transaction, { targetId, subjectId: sanctionId }, status, answerText) {
    transaction.update(getSanctionRef(targetId, sanctionId), { status, answerText });
    addNotice(transaction, targetId, { type: 'appealAnswered', link: `sanction/${sanctionId}` });
}

function upholdSanction(transaction, appealCase, text) {
    answerAppeal(transaction, appealCase, 'upheld', text);
}

async function findOtherSuspension(transaction, userId, sanctionId) {
    const suspensions = await transaction.list(
        getCollection('users', userId, 'sanctions').where('action', '==', 'suspend'),
    );
    return suspensions.find(({ id, status }) => id !== sanctionId && status !== 'lifted');
}

async function restoreTasks(transaction, taskIds) {
    for (const taskId of taskIds) {
        const task = await transaction.get(getRef('tasks', taskId));
        await applyTaskEvent(transaction, task, { event: 'restore', role: 'support' });
    }
}

async function liftSanction(transaction, appealCase, text) {
    const { targetId, subjectId: sanctionId } = appealCase;
    const [sanction, user, otherSuspension] = await Promise.all([
        transaction.get(getSanctionRef(targetId, sanctionId)),
        transaction.get(getRef('users', targetId)),
        findOtherSuspension(transaction, targetId, sanctionId),
    ]);
    if (otherSuspension) {
        // A suspended user has no open task, so these return when that suspension is lifted.
        transaction.update(getSanctionRef(targetId, otherSuspension.id), {
            hiddenTaskIds: [...otherSuspension.hiddenTaskIds, ...sanction.hiddenTaskIds],
        });
    } else if (!user.deleted) {
        await restoreTasks(transaction, sanction.hiddenTaskIds);
    }
    if (sanction.hiddenReviewId) {
        await setReviewHidden(transaction, sanction.hiddenReviewId, false);
    }
    if (sanction.action === 'suspend') {
        setSuspension(transaction, targetId, otherSuspension?.id ?? null);
    }
    answerAppeal(transaction, appealCase, 'lifted', text);
}

function submitAppeal({ sanctionId, text }, { userId }) {
    return runTransaction(async (transaction) => {
        const [sanction, user] = await Promise.all([
            transaction.get(getSanctionRef(userId, sanctionId)),
            transaction.get(getRef('users', userId)),
        ]);
        if (sanction?.status !== 'active') {
            throw new RequestError(sanction ? 'alreadyAppealed' : 'notAllowed');
        }
        transaction.update(getSanctionRef(userId, sanctionId), { status: 'appealed' });
        await openCase(transaction, 'appeal', sanctionId, {
            title: user.name,
            partyIds: [userId],
            targetId: userId,
            taskId: sanction.hiddenTaskIds[0] ?? null,
            reviewId: sanction.hiddenReviewId,
            sanctionText: sanction.text,
            text,
        });
    });
}

const appealActions = {
    submitAppeal: {
        access: 'signedIn',
        schema: z.object({ sanctionId: idSchema, text: statementSchema }),
        run: submitAppeal,
    },
};

module.exports = {
    appealActions,
    hideContent,
    liftSanction,
    suspendUser,
    upholdSanction,
    warnUser,
};
