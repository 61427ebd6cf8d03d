import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRupees } from '../../functions/domain/money';
import { formatDayAndTime } from '../../helpers/dates';
import useAppTheme from '../../hooks/useAppTheme';
import CategoryIcon from '../tasks/CategoryIcon';
import StatusBadge from '../tasks/StatusBadge';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';
import JobProgress from './JobProgress';

/** Where the job stands and where its money is. */
export default function JobStatusCard({ task }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const navigation = useNavigation();
    const nextTime = task.status === 'done_pending' ? task.autoCompleteAt : task.dueAt;
    return (
        <Card>
            <Touchable
                onPress={() =>
                    navigation.navigate('TaskDetail', { taskId: task.id }, { pop: true })
                }
                style={tw`flex-row items-center gap-3`}
            >
                <CategoryIcon category={task.category} />
                <AppText variant="strong" style={tw`flex-1`}>
                    {task.title}
                </AppText>
                <Icon name="chevron-right" />
            </Touchable>
            <View style={tw`flex-row flex-wrap items-center justify-between gap-x-3`}>
                <AppText variant="display">{formatRupees(task.agreedPaise)}</AppText>
                <View style={tw`max-w-full`}>
                    <StatusBadge status={task.status} />
                </View>
            </View>
            <JobProgress status={task.status} />
            <AppText>
                {t(`job.money.${task.status}`, {
                    context: task.role,
                    time: formatDayAndTime(nextTime),
                })}
            </AppText>
            {task.status !== 'cancelled' && (
                <Banner tone="positive" icon="shield-check" message={t('job.noCashDue')} />
            )}
        </Card>
    );
}
