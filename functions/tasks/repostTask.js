const { DAY_MS } = require('../domain/durations');
const { getContactRef } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { addMs, getLaterDate, getNow } = require('../runtime/time');
const { createTask } = require('./createTask');

const COPIED_FIELDS = [
    'title',
    'category',
    'description',
    'imageUrls',
    'voiceUrl',
    'voiceSecs',
    'budgetPaise',
    'negotiable',
    'mode',
    'lat',
    'lng',
    'geohash',
    'geohashPrefixes',
    'areaNames',
];

/** Posts a copy of `task` that is open for at least a day, and returns its id. */
async function repostTask(transaction, task) {
    const { lat, lng, addressText, landmark } = await transaction.get(getContactRef(task.id));
    const taskId = createRandomId();
    createTask(transaction, {
        taskId,
        posterId: task.posterId,
        sourceTaskId: task.id,
        content: {
            ...Object.fromEntries(COPIED_FIELDS.map((name) => [name, task[name]])),
            deadline: getLaterDate(task.deadline, addMs(getNow(), DAY_MS)),
        },
        address: { lat, lng, addressText, landmark },
    });
    return taskId;
}

module.exports = { repostTask };
