import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { usePendingLinks } from '../stores/pendingLinks';

/** Opens, once, the task whose link arrived before sign-in. */
export default function usePendingTaskLink() {
    const navigation = useNavigation();
    const taskId = usePendingLinks((links) => links.taskId);
    useEffect(() => {
        if (taskId) {
            usePendingLinks.setState({ taskId: '' });
            navigation.navigate('TaskDetail', { taskId });
        }
    }, [navigation, taskId]);
}
