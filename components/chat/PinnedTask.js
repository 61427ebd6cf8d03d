import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { getTaskPaise } from '../../helpers/taskText';
import useAppTheme from '../../hooks/useAppTheme';
import CategoryIcon from '../tasks/CategoryIcon';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

const LABEL_KEY_BY_EVENT = { markDone: 'chat.markDonePrompt', confirm: 'actions.confirm.label' };

/** Returns the locale key of the thread's next action and the screen that holds it. */
function getNextAction(task, helperId, offer) {
    const taskId = task.id;
    if (task.helperId === helperId) {
        const event = task.events.find((name) => name in LABEL_KEY_BY_EVENT);
        return {
            labelKey: LABEL_KEY_BY_EVENT[event] ?? 'task.openJob',
            screen: 'ActiveTask',
            params: { taskId },
        };
    }
    const detail = { screen: 'TaskDetail', params: { taskId } };
    if (task.status !== 'open') {
        return { ...detail, labelKey: 'task.closedTitle' };
    }
    const hasOffer = offer?.status === 'pending';
    if (task.role !== 'poster') {
        return { ...detail, labelKey: hasOffer ? 'offers.yourAmount' : 'offers.make' };
    }
    return hasOffer
        ? { labelKey: 'offers.accept', screen: 'Checkout', params: { taskId, helperId } }
        : { ...detail, labelKey: 'chat.noOffer' };
}

export default function PinnedTask({ task, helperId, offer }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const { labelKey, screen, params } = getNextAction(task, helperId, offer);
    return (
        <Touchable
            onPress={() => navigation.navigate(screen, params, { pop: true })}
            style={tw`flex-row items-center gap-3 border-b border-line bg-surface px-4 py-2`}
        >
            <CategoryIcon category={task.category} />
            <View style={tw`flex-1`}>
                <AppText
                    variant="caption"
                    numberOfLines={1}
                >{`${formatRupees(getTaskPaise(task, helperId))} · ${task.title}`}</AppText>
                <AppText variant="strong" colour="primary" numberOfLines={1}>
                    {t(labelKey, { amount: offer?.amountPaise })}
                </AppText>
            </View>
            <Icon name="chevron-right" />
        </Touchable>
    );
}
