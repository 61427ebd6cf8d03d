const { PEOPLE } = require('../../dev/sample/people');
const { getCollection, listRecords } = require('../../functions/runtime/database');

/** Looks up the sample users and the documents that the screenshots open. */
async function fetchSampleIds() {
    const [profiles, tasks, payments] = await Promise.all(
        ['users', 'tasks', 'payments'].map((collectionId) =>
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
        refundedPaymentId: payments.find((payment) => payment.status === 'refunded').id,
    };
}

module.exports = { fetchSampleIds };
