import { useNavigation } from '@react-navigation/native';
import { getTaskSource } from '../helpers/tasks';
import { saveData } from '../stores/savedData';
import { useUserId } from '../stores/session';

/** Returns a function that opens the screen of a listed task with no round trip. */
export default function useOpenTask() {
    const navigation = useNavigation();
    const userId = useUserId();
    return (task) => {
        const { retention, path } = getTaskSource(task.id);
        saveData(retention, path, task);
        navigation.navigate(task.helperId === userId ? 'ActiveTask' : 'TaskDetail', {
            taskId: task.id,
        });
    };
}
