import { useTranslation } from 'react-i18next';
import TaskForm from '../components/tasks/TaskForm';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import useTaskDraft from '../hooks/useTaskDraft';

export default function PostTaskScreen({ navigation }) {
    const { t } = useTranslation();
    const { form, isRestored, discardDraft } = useTaskDraft((taskId) =>
        navigation.replace('TaskDetail', { taskId }),
    );
    return (
        <Screen title={t('taskForm.postTitle')}>
            <TaskForm
                form={form}
                submitLabel={t('taskForm.post')}
                offlineMessage={t('taskForm.offline')}
                banner={
                    isRestored && (
                        <Banner
                            tone="positive"
                            icon="content-save-outline"
                            message={t('taskForm.draftRestored')}
                            action={{ label: t('taskForm.discardDraft'), onPress: discardDraft }}
                        />
                    )
                }
            />
        </Screen>
    );
}
