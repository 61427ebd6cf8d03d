import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getReviewSource } from '../../helpers/reviews';
import { getTimelineSource } from '../../helpers/tasks';
import useDocument from '../../hooks/useDocument';
import useLiveList from '../../hooks/useLiveList';
import { useUserId } from '../../stores/session';
import PayoutPrompt from '../money/PayoutPrompt';
import Button from '../ui/Button';
import Card from '../ui/Card';
import InlineList from '../ui/InlineList';
import OfflineBanner from '../ui/OfflineBanner';
import ScrollBody from '../ui/ScrollBody';
import Section from '../ui/Section';
import JobContactCard from './JobContactCard';
import JobEventButton from './JobEventButton';
import JobStatusCard from './JobStatusCard';
import TimelineEntry from './TimelineEntry';

const MAIN_EVENTS = ['markDone', 'confirm', 'answerIssue'];

function ReviewButton({ taskId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: review } = useDocument(getReviewSource(taskId, useUserId()));
    return (
        <Button
            icon="star"
            variant={review ? 'secondary' : 'main'}
            label={t(review ? 'review.yours' : 'review.write')}
            onPress={() => navigation.navigate('Review', { taskId })}
        />
    );
}

export default function JobBody({ task }) {
    const { t } = useTranslation();
    const timeline = useLiveList(getTimelineSource(task.id));
    const mainEvent = task.events.find((event) => MAIN_EVENTS.includes(event));
    const otherEvents = task.events.filter((event) => event !== mainEvent);
    const mainButton = mainEvent && (
        <JobEventButton key={mainEvent} isMain task={task} event={mainEvent} />
    );
    return (
        <ScrollBody
            footer={task.status === 'completed' ? <ReviewButton taskId={task.id} /> : mainButton}
        >
            <OfflineBanner message={t('offline.savedData')} />
            {task.role === 'helper' && <PayoutPrompt />}
            <JobStatusCard task={task} />
            <JobContactCard task={task} />
            {otherEvents.length > 0 && (
                <Section title={t('job.otherActions')}>
                    {otherEvents.map((event) => (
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
