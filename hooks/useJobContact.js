import { getContactSource, isActiveTask } from '../helpers/tasks';
import { useJobContacts } from '../stores/jobContacts';
import useDocument from './useDocument';

/** Returns the address and phone numbers of `task` while it is active, also with no signal. */
export default function useJobContact(task) {
    const savedContact = useJobContacts((state) => state.contacts[task.id]);
    const isActive = isActiveTask(task);
    const { data } = useDocument(isActive && !savedContact ? getContactSource(task.id) : null);
    return isActive ? (savedContact ?? data) : null;
}
