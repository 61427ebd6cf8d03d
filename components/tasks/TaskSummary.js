import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { formatDayAndTime } from '../../helpers/dates';
import { formatTaskLocation } from '../../helpers/taskText';
import useAppTheme from '../../hooks/useAppTheme';
import ListenButton from '../chat/ListenButton';
import PhotoStrip from '../media/PhotoStrip';
import VoicePlayer from '../media/VoicePlayer';
import AmountHighlight from '../money/AmountHighlight';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconText from '../ui/IconText';
import CategoryIcon from './CategoryIcon';
import StatusBadge from './StatusBadge';

export default function TaskSummary({ task, origin }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const deadlineText = t('task.due', { time: formatDayAndTime(task.dueAt ?? task.deadline) });
    return (
        <Card>
            <View style={tw`flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
                <CategoryIcon category={task.category} />
                <AppText variant="strong" colour="muted" style={tw`grow`}>
                    {t(`categories.${task.category}`)}
                </AppText>
                <View style={tw`max-w-full`}>
                    <StatusBadge status={task.status} />
                </View>
            </View>
            <View style={tw`flex-row items-center gap-2`}>
                <AppText role="heading" variant="title" style={tw`flex-1`}>
                    {task.title}
                </AppText>
                <ListenButton
                    texts={[
                        task.title,
                        task.description,
                        `${t('taskForm.budget')} ${formatRupees(task.budgetPaise)}`,
                        deadlineText,
                    ]}
                    colour="primary"
                    style={tw`bg-primarySoft`}
                />
            </View>
            {task.description !== '' && <AppText selectable>{task.description}</AppText>}
            {task.voiceUrl && <VoicePlayer url={task.voiceUrl} secs={task.voiceSecs} />}
            <PhotoStrip urls={task.imageUrls} />
            <AmountHighlight
                label={t(task.negotiable ? 'task.negotiableBudget' : 'task.fixedBudget')}
                amountPaise={task.budgetPaise}
            />
            <IconText variant="body" icon="clock-outline" label={deadlineText} />
            <IconText
                variant="body"
                icon={task.mode === 'online' ? 'web' : 'map-marker-outline'}
                label={formatTaskLocation(task, origin)}
            />
        </Card>
    );
}
