const { RequestError } = require('../domain/RequestError');
const { START_CODE_LENGTH } = require('../domain/eventSchemas');
const { findTransition, getTaskRole } = require('../domain/taskStates');
const { getRef, runTransaction } = require('../runtime/database');
const { createDigitCode } = require('../runtime/randomId');
const { consumeRateLimit } = require('../runtime/rateLimits');

function getStartCodeRef(taskId) {
    return getRef('tasks', taskId, 'private', 'start');
}

function createStartCode(transaction, taskId) {
    transaction.set(getStartCodeRef(taskId), { code: createDigitCode(START_CODE_LENGTH) });
}

/** Counts a guess in its own transaction, because a wrong guess aborts that of the event. */
function countStartCodeGuess(taskId, userId) {
    return runTransaction(async (transaction) => {
        const task = await transaction.get(getRef('tasks', taskId));
        if (task && findTransition(task, 'start', getTaskRole(task, userId))) {
            await consumeRateLimit(transaction, 'startCodeGuess', taskId);
        }
    });
}

async function assertStartCode(transaction, taskId, code) {
    if ((await transaction.get(getStartCodeRef(taskId))).code !== code) {
        throw new RequestError('startCodeWrong');
    }
}

module.exports = { assertStartCode, countStartCodeGuess, createStartCode };
