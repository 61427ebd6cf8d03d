import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import TaskForm from '../components/tasks/TaskForm';
import TaskValuesBoundary from '../components/tasks/TaskValuesBoundary';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import { createId } from '../helpers/database';
import useTaskForm from '../hooks/useTaskForm';

function RepostForm({ sourceTask, values, onPosted }) {
    const { t } = useTranslation();
    const [taskId] = useState(createId);
    const form = useTaskForm({
        taskId,
        sourceTaskId: sourceTask.id,
        defaultValues: { ...values, deadline: null },
        onSaved: () => onPosted(taskId),
    });
    return (
        <TaskForm
            form={form}
            guardsChanges
            isDeadlineFirst
            submitLabel={t('taskForm.post')}
            banner={
                <Banner
                    tone="positive"
                    icon="repeat"
                    message={t(
                        sourceTask.status === 'completed'
                            ? 'repost.invitesHelper'
                            : 'repost.invitesBidders',
                    )}
                />
            }
        />
    );
}

export default function RepostTaskScreen({ route, navigation }) {
    const { t } = useTranslation();
    return (
        <Screen title={t('taskForm.postTitle')}>
            <TaskValuesBoundary taskId={route.params.taskId}>
                {(task, values) => (
                    <RepostForm
                        sourceTask={task}
                        values={values}
                        onPosted={(taskId) => navigation.replace('TaskDetail', { taskId })}
                    />
                )}
            </TaskValuesBoundary>
        </Screen>
    );
}
