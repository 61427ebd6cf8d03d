import { useTranslation } from 'react-i18next';
import ThreadBody from '../components/chat/ThreadBody';
import SafetyButton from '../components/safety/SafetyButton';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import { getDisplayName } from '../helpers/people';
import useProfile from '../hooks/useProfile';
import useTask from '../hooks/useTask';
import { useUserId } from '../stores/session';

export default function ChatScreen({ route }) {
    const { t } = useTranslation();
    const { taskId, helperId } = route.params;
    const request = useTask(taskId);
    const otherId = useUserId() === helperId ? request.data?.posterId : helperId;
    const otherName = getDisplayName(useProfile(otherId));
    return (
        <Screen
            title={otherName || t('chat.open')}
            headerActions={
                otherId && <SafetyButton targetId={otherId} subject="thread" taskId={taskId} />
            }
        >
            <DataBoundary
                request={request}
                missingState={{ title: t('task.closedTitle'), message: t('task.closedMessage') }}
            >
                {(task) => <ThreadBody task={task} helperId={helperId} otherId={otherId} />}
            </DataBoundary>
        </Screen>
    );
}
