import { getEffectiveStatus, getTaskRole, listTransitions } from '../functions/domain/taskStates';
import { getNow } from '../helpers/dates';
import { getTaskSource } from '../helpers/tasks';
import { useUserId } from '../stores/session';
import useDocument from './useDocument';

/** Listens to a task. `data` also has the user's `role` and the `events` that the user may send. */
export default function useTask(taskId) {
    const userId = useUserId();
    const document = useDocument(getTaskSource(taskId));
    if (!document.data) {
        return document;
    }
    const task = { ...document.data, status: getEffectiveStatus(document.data, getNow()) };
    const role = getTaskRole(task, userId);
    const events = listTransitions(task, role).map(({ event }) => event);
    return { ...document, data: { ...task, role, events } };
}
