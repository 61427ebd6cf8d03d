import { toTaskValues } from '../../helpers/taskForm';
import { getContactSource } from '../../helpers/tasks';
import useDocument from '../../hooks/useDocument';
import useTask from '../../hooks/useTask';
import DataBoundary from '../ui/DataBoundary';

/** Loads the user's own task and its address, then renders `children(task, formValues)`. */
export default function TaskValuesBoundary({ taskId, children }) {
    const taskRequest = useTask(taskId);
    const contactRequest = useDocument(getContactSource(taskId));
    return (
        <DataBoundary request={taskRequest}>
            {(task) => (
                <DataBoundary request={contactRequest}>
                    {(contact) => children(task, toTaskValues(task, contact))}
                </DataBoundary>
            )}
        </DataBoundary>
    );
}
