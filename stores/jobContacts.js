import { fetchRecord } from '../helpers/database';
import { getContactSource } from '../helpers/tasks';
import { createUserStore } from './persistedStore';

/** The address and phone numbers of each active job by task id, for use with no signal. */
export const useJobContacts = createUserStore('jobContacts', { contacts: {} });

/** Returns the contacts of exactly `taskIds`, fetching those that are not saved yet. */
export async function fetchJobContacts(taskIds) {
    const { contacts } = useJobContacts.getState();
    const entries = await Promise.all(
        taskIds.map(async (taskId) => [
            taskId,
            contacts[taskId] ?? (await fetchRecord(getContactSource(taskId).path)),
        ]),
    );
    return Object.fromEntries(entries);
}
