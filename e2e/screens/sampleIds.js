const { PEOPLE } = require('../../dev/sample/people');
const { getCollection, listRecords } = require('../../functions/runtime/database');

/** Looks up the sample users and the documents that the screenshots open. */
async function fetchSampleIds() {
    const [profiles, tasks, payments, cases] = await Promise.all(
        ['users', 'tasks', 'payments', 'supportCases'].map((collectionId) =>
            listRecords(getCollection(collectionId)),
        ),
    );
    const users = Object.fromEntries(
        Object.entries(PEOPLE).map(([key, { name }]) => [
            key,
            profiles.find((profile) => profile.name === name),
        ]),
    );
    const ownTasks = tasks.filter((task) => task.posterId === users.ananya.id);
    return {
        users,
        taskIds: Object.fromEntries(ownTasks.map((task) => [task.status, task.id])),
        caseIds: Object.fromEntries(
            cases.filter(({ status }) => status === 'open').map(({ kind, id }) => [kind, id]),
        ),
        sanctionId: cases.find(({ kind }) => kind === 'sanction').subjectId,
        refundedPaymentId: payments.find((payment) => payment.status === 'refunded').id,
    };
}

module.exports = { fetchSampleIds };
