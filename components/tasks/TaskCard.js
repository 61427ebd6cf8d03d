import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { formatTaskLocation, formatTaskTime, getTaskPaise } from '../../helpers/taskText';
import useAppTheme from '../../hooks/useAppTheme';
import useOpenTask from '../../hooks/useOpenTask';
import { useUserId } from '../../stores/session';
import StoredImage from '../media/StoredImage';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import IconText from '../ui/IconText';
import CategoryIcon from './CategoryIcon';

/** `origin` adds the distance, and `badge` follows the details. */
export default function TaskCard({ task, origin, badge }) {
    const { t } = useTranslation();
    const { tw, getCategoryStyle } = useAppTheme();
    const userId = useUserId();
    const openTask = useOpenTask();
    const { tint } = getCategoryStyle(task.category);
    return (
        <Card onPress={() => openTask(task)} style={tw`gap-2 py-3 pl-4.5`}>
            <View style={[tw`absolute inset-y-0 left-0 w-1.5`, { backgroundColor: tint }]} />
            <View style={tw`flex-row items-center gap-3`}>
                <CategoryIcon category={task.category} />
                <View style={tw`flex-1`}>
                    <View style={tw`flex-row items-center gap-2`}>
                        <AppText
                            variant="label"
                            numberOfLines={2}
                            style={[tw`flex-1`, { color: tint }]}
                        >
                            {t(`categories.${task.category}`)}
                        </AppText>
                        <AppText variant="heading">
                            {formatRupees(getTaskPaise(task, userId))}
                        </AppText>
                    </View>
                    <AppText variant="strong" numberOfLines={2}>
                        {task.title}
                    </AppText>
                </View>
            </View>
            <View style={tw`flex-row items-center gap-2`}>
                <View style={tw`flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1`}>
                    <IconText
                        icon={task.mode === 'online' ? 'web' : 'map-marker-outline'}
                        label={formatTaskLocation(task, origin)}
                    />
                    <IconText icon="clock-outline" label={formatTaskTime(task)} />
                    {task.voiceUrl && (
                        <IconText icon="microphone-outline" label={t('media.voiceNote')} />
                    )}
                    {badge}
                </View>
                {task.imageUrls.length > 0 && (
                    <StoredImage
                        url={task.imageUrls[0]}
                        style={tw`h-14 w-14 rounded-lg bg-surfaceMuted`}
                    />
                )}
            </View>
        </Card>
    );
}
