const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { statementSchema } = require('../domain/eventSchemas');
const { idSchema } = require('../domain/fieldSchemas');
const { addNotice } = require('../notices/notices');
const { closeCase, createCase, getCaseRef, openCase } = require('../notices/supportCases');
const { getAccountRef, getCollection, getRef, runTransaction } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('../tasks/applyTaskEvent');
const { setReviewHidden } = require('../tasks/reviews');

function getSanctionRef(userId, sanctionId) {
    return getRef('users', userId, 'sanctions', sanctionId);
}

/** Returns the fields that the case of a sanction shares with that of its appeal. */
function getCaseFields({ targetId, title, partyIds }, sanction) {
    return {
        title,
        targetId,
        partyIds,
        taskId: sanction.hiddenTaskIds[0] ?? null,
        reviewId: sanction.hiddenReviewId,
        sanctionAction: sanction.action,
        sanctionText: sanction.text,
    };
}

/**
 * Records what support did to the target of `reportCase` and why, and tells them. Until it is
 * lifted, a sanction has exactly one open case: its own or its appeal's. Returns its id.
 */
function createSanction(transaction, reportCase, fields) {
    const sanctionId = createRandomId();
    const sanction = {
        hiddenTaskIds: [],
        hiddenReviewId: null,
        ...fields,
        status: 'active',
        createdAt: getNow(),
    };
    transaction.set(getSanctionRef(reportCase.targetId, sanctionId), sanction);
    createCase(transaction, 'sanction', sanctionId, getCaseFields(reportCase, sanction));
    addNotice(transaction, reportCase.targetId, {
        type: 'sanction',
        values: { context: sanction.action },
        link: `sanction/${sanctionId}`,
    });
    return sanctionId;
}

function setSuspension(transaction, userId, suspensionId) {
    transaction.update(getRef('users', userId), { suspended: suspensionId !== null });
    transaction.update(getAccountRef(userId), { suspensionId });
}

function warnUser(transaction, reportCase, text) {
    createSanction(transaction, reportCase, { action: 'warn', text });
}

async function hideContent(transaction, reportCase, text) {
    const { subject, taskId, reviewId } = reportCase;
    if (subject === 'review') {
        if ((await transaction.get(getRef('reviews', reviewId))).isHidden) {
            throw new RequestError('nothingToHide');
        }
        await setReviewHidden(transaction, reviewId, true);
        createSanction(transaction, reportCase, { action: 'hide', text, hiddenReviewId: reviewId });
        return;
    }
    const task = subject === 'task' ? await transaction.get(getRef('tasks', taskId)) : null;
    if (task?.status !== 'open') {
        throw new RequestError('nothingToHide');
    }
    await applyTaskEvent(transaction, task, { event: 'hide', role: 'support' });
    createSanction(transaction, reportCase, { action: 'hide', text, hiddenTaskIds: [taskId] });
}

// Jobs that hold money, and money already earned, are left as they are.
async function suspendUser(transaction, reportCase, text) {
    const { targetId } = reportCase;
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
        createSanction(transaction, reportCase, { action: 'suspend', text, hiddenTaskIds }),
    );
}

function recordOutcome(transaction, { targetId, subjectId: sanctionId }, status, answerText) {
    transaction.update(getSanctionRef(targetId, sanctionId), { status, answerText });
    addNotice(transaction, targetId, {
        type: status === 'lifted' ? 'sanctionLifted' : 'appealAnswered',
        link: `sanction/${sanctionId}`,
    });
}

async function upholdSanction(transaction, appealCase, text) {
    const sanction = await transaction.get(
        getSanctionRef(appealCase.targetId, appealCase.subjectId),
    );
    createCase(transaction, 'sanction', sanction.id, getCaseFields(appealCase, sanction));
    recordOutcome(transaction, appealCase, 'upheld', text);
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

async function liftSanction(transaction, supportCase, text) {
    const { targetId, subjectId: sanctionId } = supportCase;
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
    recordOutcome(transaction, supportCase, 'lifted', text);
}

function submitAppeal({ sanctionId, text }, { userId }) {
    return runTransaction(async (transaction) => {
        const [sanction, user, sanctionCase] = await Promise.all([
            transaction.get(getSanctionRef(userId, sanctionId)),
            transaction.get(getRef('users', userId)),
            transaction.get(getCaseRef('sanction', sanctionId)),
        ]);
        if (sanction?.status !== 'active') {
            throw new RequestError(sanction ? 'alreadyAppealed' : 'notAllowed');
        }
        transaction.update(getSanctionRef(userId, sanctionId), { status: 'appealed' });
        const partyIds = sanctionCase?.partyIds ?? [userId];
        await closeCase(transaction, 'sanction', sanctionId);
        await openCase(transaction, 'appeal', sanctionId, {
            ...getCaseFields({ targetId: userId, title: user.name, partyIds }, sanction),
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
