import { useTranslation } from 'react-i18next';
import TaskForm from '../components/tasks/TaskForm';
import TaskValuesBoundary from '../components/tasks/TaskValuesBoundary';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import useTaskForm from '../hooks/useTaskForm';

function EditTaskForm({ task, values, onSaved }) {
    const { t } = useTranslation();
    const form = useTaskForm({ taskId: task.id, defaultValues: values, onSaved });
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
    return (
        <Screen title={t('taskForm.editTitle')}>
            <TaskValuesBoundary taskId={route.params.taskId}>
                {(task, values) => (
                    <EditTaskForm task={task} values={values} onSaved={navigation.goBack} />
                )}
            </TaskValuesBoundary>
        </Screen>
    );
}
