import { useTranslation } from 'react-i18next';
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
import SideEventsSection from './SideEventsSection';
import TimelineEntry from './TimelineEntry';

// The remaining events have their buttons in the section of their subject.
const MAIN_EVENTS = ['markDone', 'confirm', 'answerIssue'];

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
        <JobEventButton key={mainEvent} task={task} event={mainEvent} variant="main" />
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
            <SideEventsSection task={task} />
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
