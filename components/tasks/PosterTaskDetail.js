import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import useTaskEvent from '../../hooks/useTaskEvent';
import ReceivedOffers from '../offers/ReceivedOffers';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ConfirmButton from '../ui/ConfirmButton';
import OpenJobButton from './OpenJobButton';
import RepostButton from './RepostButton';
import TaskDetailBody from './TaskDetailBody';

export default function PosterTaskDetail({ task }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const cancelTask = useTaskEvent(task.id, 'cancel');
    const editButtons = task.events.includes('edit') && (
        <View style={tw`flex-row gap-2`}>
            <Button
                variant="secondary"
                icon="pencil-outline"
                label={t('common.edit')}
                onPress={() => navigation.navigate('EditTask', { taskId: task.id })}
                style={tw`flex-1`}
            />
            <ConfirmButton
                variant="danger"
                textKey="actions.cancelOpenTask"
                onConfirm={cancelTask}
                style={tw`flex-1`}
            />
        </View>
    );
    return (
        <TaskDetailBody
            task={task}
            footer={task.helperId ? <OpenJobButton task={task} /> : editButtons}
        >
            {task.status === 'open' && task.alertedCount !== null && (
                <Banner
                    tone="positive"
                    icon="bell-ring-outline"
                    message={
                        task.alertedCount > 0
                            ? t('alerts.told', { count: task.alertedCount })
                            : t('alerts.noneTold')
                    }
                />
            )}
            {!task.helperId && <RepostButton task={task} />}
            <ReceivedOffers task={task} />
        </TaskDetailBody>
    );
}
