import { useTranslation } from 'react-i18next';
import SafetyButton from '../components/safety/SafetyButton';
import HelperTaskDetail from '../components/tasks/HelperTaskDetail';
import PosterTaskDetail from '../components/tasks/PosterTaskDetail';
import DataBoundary from '../components/ui/DataBoundary';
import IconButton from '../components/ui/IconButton';
import Screen from '../components/ui/Screen';
import { getPublicLink } from '../helpers/links';
import useShare from '../hooks/useShare';
import useTask from '../hooks/useTask';

export default function TaskDetailScreen({ route, navigation }) {
    const { t } = useTranslation();
    const share = useShare();
    const request = useTask(route.params.taskId);
    const task = request.data;
    const shareTask = () =>
        share(
            t('task.shareMessage', {
                title: task.title,
                amount: task.budgetPaise,
                link: getPublicLink(`task/${task.id}`),
            }),
        );
    return (
        <Screen
            title={t('task.title')}
            headerActions={
                task && (
                    <>
                        {task.status === 'open' && (
                            <IconButton
                                icon="share-variant-outline"
                                label={t('common.share')}
                                onPress={shareTask}
                            />
                        )}
                        <SafetyButton targetId={task.posterId} subject="task" taskId={task.id} />
                    </>
                )
            }
        >
            <DataBoundary
                request={request}
                missingState={{
                    title: t('task.closedTitle'),
                    message: t('task.closedMessage'),
                    action: {
                        label: t('home.findWork'),
                        onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
                    },
                }}
            >
                {() =>
                    task.role === 'poster' ? (
                        <PosterTaskDetail task={task} />
                    ) : (
                        <HelperTaskDetail task={task} />
                    )
                }
            </DataBoundary>
        </Screen>
    );
}
