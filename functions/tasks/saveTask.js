const { isDeepStrictEqual } = require('node:util');
const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { idSchema } = require('../domain/fieldSchemas');
const { getGeohashFields, publicPoint } = require('../domain/geo');
const { createTaskSchema } = require('../domain/taskSchema');
const { assertOwnUploads, releaseUploads } = require('../media/uploads');
const { getContactRef, getRef, runTransaction } = require('../runtime/database');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('./applyTaskEvent');
const { createTask } = require('./createTask');

function getPublicLocation(location) {
    if (!location) {
        return { lat: null, lng: null, geohash: null, geohashPrefixes: [], areaNames: null };
    }
    const point = publicPoint(location);
    return { ...point, ...getGeohashFields(point), areaNames: location.areaNames };
}

/** Splits parsed task input into the public `content` and the private `address`. */
function splitTaskInput({ location, addressText, landmark, voiceNote, deadline, ...fields }) {
    return {
        content: {
            ...fields,
            ...getPublicLocation(location),
            voiceUrl: voiceNote?.url ?? null,
            voiceSecs: voiceNote?.secs ?? null,
            deadline: new Date(deadline),
        },
        address: location
            ? { lat: location.lat, lng: location.lng, addressText, landmark }
            : { lat: null, lng: null, addressText: '', landmark: '' },
    };
}

function listTaskMedia({ imageUrls, voiceUrl }) {
    return voiceUrl ? [...imageUrls, voiceUrl] : imageUrls;
}

function hasSameFields(record, fields) {
    return Object.entries(fields).every(([name, value]) => isDeepStrictEqual(record[name], value));
}

async function assertOwnSourceTask(transaction, sourceTaskId, userId) {
    if (
        sourceTaskId &&
        (await transaction.get(getRef('tasks', sourceTaskId)))?.posterId !== userId
    ) {
        throw new RequestError('notAllowed');
    }
}

async function editTask(transaction, task, { content, address }) {
    const contact = await transaction.get(getContactRef(task.id));
    // A repeated or unchanged save must not decline the offers.
    if (hasSameFields(task, content) && hasSameFields(contact, address)) {
        return;
    }
    await applyTaskEvent(transaction, task, { event: 'edit', role: 'poster', content });
    transaction.update(getContactRef(task.id), address);
    const keptUrls = listTaskMedia(content);
    await releaseUploads(
        transaction,
        listTaskMedia(task).filter((url) => !keptUrls.includes(url)),
    );
}

/** Posts or edits a task. The app chooses `taskId`, so a retry cannot post twice. */
function saveTask({ taskId, sourceTaskId, task: input }, { userId }) {
    const fields = splitTaskInput(input);
    return runTransaction(async (transaction) => {
        const [task] = await Promise.all([
            transaction.get(getRef('tasks', taskId)),
            consumeRateLimit(transaction, 'taskSave', userId),
            assertOwnSourceTask(transaction, sourceTaskId, userId),
            assertOwnUploads(transaction, userId, listTaskMedia(fields.content)),
        ]);
        if (!task) {
            createTask(transaction, { taskId, posterId: userId, sourceTaskId, ...fields });
        } else if (task.posterId === userId) {
            await editTask(transaction, task, fields);
        } else {
            throw new RequestError('notAllowed');
        }
    });
}

const saveTaskActions = {
    saveTask: {
        access: 'active',
        schema: z.object({
            taskId: idSchema,
            sourceTaskId: idSchema.nullish(),
            task: createTaskSchema(() => getNow().getTime()),
        }),
        run: saveTask,
    },
};

module.exports = { saveTaskActions };
