/** Each Jest worker has its own emulator project, so that test files can run in parallel. */
function getWorkerProjectId(workerId = process.env.JEST_WORKER_ID) {
    return `demo-test-${workerId}`;
}

module.exports = { getWorkerProjectId };
