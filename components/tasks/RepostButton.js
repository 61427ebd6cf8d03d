import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

const LABEL_KEYS = {
    completed: 'repost.bookAgain',
    cancelled: 'repost.postAgain',
    expired: 'repost.postAgain',
};

/** Book again or Post again on an ended task of the poster; nothing on any other. */
export default function RepostButton({ task, variant }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    if (task.repostId) {
        return (
            <Button
                variant={variant}
                label={t('repost.openRepost')}
                onPress={() => navigation.navigate('TaskDetail', { taskId: task.repostId })}
            />
        );
    }
    if (!LABEL_KEYS[task.status] || task.isHidden) {
        return null;
    }
    return (
        <Button
            variant={variant}
            icon="repeat"
            label={t(LABEL_KEYS[task.status])}
            onPress={() => navigation.navigate('RepostTask', { taskId: task.id })}
        />
    );
}
