import { useTranslation } from 'react-i18next';
import { getNow } from '../../helpers/dates';
import { getTimelineSource } from '../../helpers/tasks';
import useLiveList from '../../hooks/useLiveList';
import PayoutPrompt from '../money/PayoutPrompt';
import RepostButton from '../tasks/RepostButton';
import Card from '../ui/Card';
import InlineList from '../ui/InlineList';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollBody from '../ui/ScrollBody';
import Section from '../ui/Section';
import DoorstepSection from './DoorstepSection';
import EventDetails from './EventDetails';
import ExtraSection from './ExtraSection';
import JobContactCard from './JobContactCard';
import JobEventButton from './JobEventButton';
import JobStatusCard from './JobStatusCard';
import LateCancellationReport from './LateCancellationReport';
import QueuedEvents from './QueuedEvents';
import ReviewButton from './ReviewButton';
import ScheduleSection from './ScheduleSection';
import TimelineEntry from './TimelineEntry';

// The remaining events have their buttons in the section of their subject.
const MAIN_EVENTS = ['markDone', 'confirm', 'answerIssue'];
const SIDE_EVENTS = [
    'requestExtra',
    'requestChanges',
    'raiseIssue',
    'reportNoShow',
    'cancel',
    'withdraw',
];

function findDelivery(task, entries) {
    const details = entries.find(({ event }) => event === 'markDone')?.details;
    const hasContent =
        details && details.text.length + details.imageUrls.length + details.files.length > 0;
    return hasContent && task.status !== 'assigned' ? details : null;
}

export default function JobBody({ task }) {
    const { t } = useTranslation();
    const timeline = useLiveList(getTimelineSource(task.id));
    const entries = timeline.items ?? [];
    const delivery = findDelivery(task, entries);
    const isAssigned = task.status === 'assigned';
    const mainEvent = task.events.find((event) => MAIN_EVENTS.includes(event));
    const mainButton = mainEvent && (
        <JobEventButton key={mainEvent} isMain task={task} event={mainEvent} />
    );
    const sideEvents = SIDE_EVENTS.filter(
        (event) =>
            task.events.includes(event) && (event !== 'reportNoShow' || task.dueAt <= getNow()),
    );
    return (
        <ScrollBody
            footer={task.status === 'completed' ? <ReviewButton taskId={task.id} /> : mainButton}
        >
            <OfflineBanner message={t('offline.savedData')} />
            <QueuedEvents taskId={task.id} />
            {task.role === 'helper' && <PayoutPrompt />}
            <JobStatusCard task={task} />
            {task.role === 'helper' && task.isLateCancellation && (
                <LateCancellationReport task={task} />
            )}
            {task.events.includes('declineExtra') && (
                <ExtraSection task={task} entry={entries.find(({ id }) => id === task.extraId)} />
            )}
            {delivery && (
                <Section title={t('job.delivery')}>
                    <Card>
                        <EventDetails details={delivery} />
                    </Card>
                </Section>
            )}
            <JobContactCard task={task} />
            {task.role === 'poster' && <RepostButton task={task} variant="secondary" />}
            {isAssigned && task.mode === 'in_person' && <DoorstepSection task={task} />}
            {isAssigned && <ScheduleSection task={task} />}
            {sideEvents.length > 0 && (
                <Section title={t('job.otherActions')}>
                    {sideEvents.map((event) => (
                        <JobEventButton key={event} task={task} event={event} />
                    ))}
                </Section>
            )}
            <Section title={t('job.timeline')}>
                <Card>
                    <InlineList
                        list={timeline}
                        renderItem={(entry) => <TimelineEntry entry={entry} />}
                    />
                </Card>
            </Section>
        </ScrollBody>
    );
}
