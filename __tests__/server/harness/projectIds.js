// Only the app's own queries run on this project, so its index usage is the app's.
const APP_QUERIES_PROJECT_ID = 'demo-app-queries';

/** Each Jest worker has its own emulator project, so that test files can run in parallel. */
function getWorkerProjectId(workerId = process.env.JEST_WORKER_ID) {
    return `demo-test-${workerId}`;
}

module.exports = { APP_QUERIES_PROJECT_ID, getWorkerProjectId };
