import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button';

export default function ChatButton({ taskId, helperId, style }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Button
            variant="secondary"
            icon="chat-outline"
            label={t('chat.open')}
            onPress={() => navigation.navigate('Chat', { taskId, helperId }, { pop: true })}
            style={style}
        />
    );
}
