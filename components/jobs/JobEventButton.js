import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useTaskEvent from '../../hooks/useTaskEvent';
import { useOutboxItems } from '../../stores/outbox';
import AsyncButton from '../ui/AsyncButton';
import Button from '../ui/Button';
import ConfirmButton from '../ui/ConfirmButton';

// These events take details, which JobEventScreen asks for.
const FORM_EVENTS = [
    'proposeTime',
    'start',
    'requestExtra',
    'markDone',
    'requestChanges',
    'raiseIssue',
    'answerIssue',
];
// These events move money, so they ask first.
const REFUND_EVENTS = ['cancel', 'withdraw', 'reportNoShow'];
const CONFIRMED_EVENTS = [...REFUND_EVENTS, 'confirm'];

/**
 * The button of `event`, or nothing if the state table does not allow it now. `Trigger` draws the
 * button of an event that opens a form or a dialog.
 */
export default function JobEventButton({
    task,
    event,
    details,
    icon,
    variant = REFUND_EVENTS.includes(event) ? 'danger' : 'secondary',
    Trigger = Button,
}) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const sendEvent = useTaskEvent(task.id, event);
    const isInOutbox = useOutboxItems(task.id).some((item) => item.event === event);
    const buttonProps = {
        label: t(`actions.${event}.label`, { context: task.role }),
        icon,
        variant,
        disabled: isInOutbox,
    };

    if (!task.events.includes(event)) {
        return null;
    }
    if (FORM_EVENTS.includes(event)) {
        return (
            <Trigger
                {...buttonProps}
                onPress={() => navigation.navigate('JobEvent', { taskId: task.id, event })}
            />
        );
    }
    if (CONFIRMED_EVENTS.includes(event)) {
        return (
            <ConfirmButton
                {...buttonProps}
                Trigger={Trigger}
                textKey={`actions.${event}`}
                values={{
                    context: task.extraId && 'unpaidExtra',
                    amount: task.agreedPaise,
                    extra: task.extraPaise,
                }}
                onConfirm={sendEvent}
            />
        );
    }
    return <AsyncButton {...buttonProps} onPress={() => sendEvent(details)} />;
}
