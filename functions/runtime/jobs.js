const logger = require('firebase-functions/logger');
const { forEachRecord, getCollection } = require('./database');
const { getNow } = require('./time');

/**
 * Creates a job that calls `handleRecord(id)` for each document of `collectionId` whose
 * `dueField` has passed. A failure is logged, and the document stays due for the next run.
 * Runs overlap, so `handleRecord` must be idempotent.
 */
function createDueJob(collectionId, dueField, handleRecord) {
    return () => {
        const dueQuery = getCollection(collectionId)
            .where(dueField, '<=', getNow())
            .orderBy(dueField);
        return forEachRecord(dueQuery, async ({ id }) => {
            try {
                await handleRecord(id);
            } catch (error) {
                logger.error('Due document failed', { collectionId, id, cause: error.message });
            }
        });
    };
}

/** Runs `jobs`, an object of functions by name, in order. A failed job stops no other. */
async function runJobs(jobs) {
    for (const [jobName, runJob] of Object.entries(jobs)) {
        try {
            await runJob();
        } catch (error) {
            logger.error('Scheduled job failed', { jobName, cause: error.message });
        }
    }
}

module.exports = { createDueJob, runJobs };
