const { getRef, runTransaction } = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { getNow } = require('../runtime/time');
const { applyTaskEvent } = require('./applyTaskEvent');
const { findDueTimer } = require('./timers');

const runTaskTimers = createDueJob('tasks', 'timerAt', (taskId) =>
    runTransaction(async (transaction) => {
        const task = await transaction.get(getRef('tasks', taskId));
        if (task.timerAt && task.timerAt <= getNow()) {
            await applyTaskEvent(transaction, task, {
                event: findDueTimer(task).event,
                role: 'system',
            });
        }
    }),
);

module.exports = { runTaskTimers };
