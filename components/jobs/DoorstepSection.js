import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../helpers/dates';
import { openDialler } from '../../helpers/links';
import { getDisplayName } from '../../helpers/people';
import { formatAddress } from '../../helpers/taskText';
import { getOtherPartyId, getStartCodeSource } from '../../helpers/tasks';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import useDocument from '../../hooks/useDocument';
import useJobContact from '../../hooks/useJobContact';
import useProfile from '../../hooks/useProfile';
import useShare from '../../hooks/useShare';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Section from '../ui/Section';
import JobEventButton from './JobEventButton';

const EMERGENCY_NUMBER = '112';

function StartCode({ taskId }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { data } = useDocument(getStartCodeSource(taskId));
    return (
        <View style={tw`items-center rounded-xl bg-surfaceMuted p-3`}>
            <AppText variant="label" colour="muted">
                {t('doorstep.startCode')}
            </AppText>
            <AppText variant="display" style={{ letterSpacing: 10 }}>
                {data?.code ?? '····'}
            </AppText>
            <AppText variant="caption" colour="muted" style={tw`text-center`}>
                {t('doorstep.codeHint')}
            </AppText>
        </View>
    );
}

export default function DoorstepSection({ task }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const share = useShare();
    const contact = useJobContact(task);
    const name = getDisplayName(useProfile(getOtherPartyId(task)));
    const emergencyCall = useAction(() => openDialler(EMERGENCY_NUMBER));
    const shareJob = () =>
        share(
            t('doorstep.shareMessage', {
                title: task.title,
                name,
                address: formatAddress(task, contact),
                time: formatDayAndTime(task.dueAt),
            }),
        );
    return (
        <Section title={t('doorstep.title')}>
            <Card>
                {task.startedAt && (
                    <Banner
                        tone="positive"
                        icon="check-decagram"
                        message={t('doorstep.started', { context: task.role, name })}
                    />
                )}
                {task.departedAt && !task.startedAt && (
                    <Banner
                        tone="positive"
                        icon="moped-outline"
                        message={t('doorstep.onTheWay', { context: task.role, name })}
                    />
                )}
                {task.role === 'poster' && !task.startedAt && <StartCode taskId={task.id} />}
                <JobEventButton task={task} event="onMyWay" icon="moped-outline" />
                <JobEventButton task={task} event="start" icon="dialpad" />
                <View style={tw`flex-row flex-wrap gap-2`}>
                    <Chip
                        icon="share-variant-outline"
                        label={t('doorstep.share')}
                        onPress={shareJob}
                    />
                    <Chip
                        icon="alarm-light-outline"
                        label={t('doorstep.emergency')}
                        onPress={emergencyCall.run}
                    />
                </View>
                <ErrorBanner error={emergencyCall.error} />
            </Card>
        </Section>
    );
}
