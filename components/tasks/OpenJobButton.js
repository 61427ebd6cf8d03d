import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

export default function OpenJobButton({ task }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            label={t('task.openJob')}
            onPress={() => navigation.navigate('ActiveTask', { taskId: task.id }, { pop: true })}
        />
    );
}
