import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useTaskEvent from '../../hooks/useTaskEvent';
import Button from '../ui/Button';
import ConfirmButton from '../ui/ConfirmButton';

// These events take details, which JobEventScreen asks for.
const FORM_EVENTS = ['raiseIssue', 'answerIssue'];
const DESTRUCTIVE_EVENTS = ['cancel', 'withdraw'];

export default function JobEventButton({ task, event, isMain = false }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sendEvent = useTaskEvent(task.id, event);
    const sideVariant = DESTRUCTIVE_EVENTS.includes(event) ? 'danger' : 'secondary';
    const variant = isMain ? 'main' : sideVariant;
    if (FORM_EVENTS.includes(event)) {
        return (
            <Button
                variant={variant}
                label={t(`actions.${event}.label`)}
                onPress={() => navigation.navigate('JobEvent', { taskId: task.id, event })}
            />
        );
    }
    return (
        <ConfirmButton
            variant={variant}
            textKey={`actions.${event}`}
            values={{ amount: task.agreedPaise }}
            onConfirm={sendEvent}
        />
    );
}
