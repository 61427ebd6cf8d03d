import { useTranslation } from 'react-i18next';
import TaskForm from '../components/tasks/TaskForm';
import Banner from '../components/ui/Banner';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import { toTaskValues } from '../helpers/taskForm';
import { getContactSource } from '../helpers/tasks';
import useDocument from '../hooks/useDocument';
import useTask from '../hooks/useTask';
import useTaskForm from '../hooks/useTaskForm';

function EditTaskForm({ task, contact, onSaved }) {
    const { t } = useTranslation();
    const form = useTaskForm({
        taskId: task.id,
        defaultValues: toTaskValues(task, contact),
        onSaved,
    });
    const count = task.offerCount;
    return (
        <TaskForm
            form={form}
            guardsChanges
            submitLabel={count > 0 ? t('taskForm.saveAndDecline', { count }) : t('common.save')}
            banner={count > 0 && <Banner message={t('taskForm.editWarning', { count })} />}
        />
    );
}

export default function EditTaskScreen({ route, navigation }) {
    const { t } = useTranslation();
    const taskRequest = useTask(route.params.taskId);
    const contactRequest = useDocument(getContactSource(route.params.taskId));
    return (
        <Screen title={t('taskForm.editTitle')}>
            <DataBoundary request={taskRequest}>
                {(task) => (
                    <DataBoundary request={contactRequest}>
                        {(contact) => (
                            <EditTaskForm
                                task={task}
                                contact={contact}
                                onSaved={navigation.goBack}
                            />
                        )}
                    </DataBoundary>
                )}
            </DataBoundary>
        </Screen>
    );
}
