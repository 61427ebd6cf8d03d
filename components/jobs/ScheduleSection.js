import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { HOUR_MS } from '../../functions/domain/durations';
import { addCalendarEvent } from '../../helpers/calendarEvents';
import { formatDayAndTime } from '../../helpers/dates';
import { formatTaskLocation } from '../../helpers/taskText';
import AsyncButton from '../ui/AsyncButton';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import JobEventButton from './JobEventButton';

export default function ScheduleSection({ task }) {
    const { t } = useTranslation();
    const { title, dueAt, proposedTime } = task;
    const mustAnswer = task.events.includes('acceptTime');
    const addToCalendar = () =>
        addCalendarEvent({
            title,
            location: formatTaskLocation(task),
            startMs: dueAt,
            endMs: dueAt + HOUR_MS,
        });
    return (
        <Section title={t('common.time')}>
            <Card>
                <ListRow
                    icon="calendar-clock"
                    label={formatDayAndTime(dueAt)}
                    hint={t(task.isTimeAgreed ? 'schedule.agreed' : 'taskForm.deadline')}
                />
                {proposedTime && (
                    <Banner
                        icon="clock-edit-outline"
                        message={t(
                            mustAnswer ? 'schedule.proposedToYou' : 'schedule.proposedByYou',
                            { time: formatDayAndTime(proposedTime) },
                        )}
                    />
                )}
                {/* The key gives the answer to each proposal its own request id. */}
                <Fragment key={proposedTime}>
                    <JobEventButton
                        task={task}
                        event="acceptTime"
                        details={{ time: proposedTime }}
                    />
                    <JobEventButton task={task} event="declineTime" variant="text" />
                </Fragment>
                {!mustAnswer && <JobEventButton task={task} event="proposeTime" />}
                <AsyncButton
                    variant="text"
                    icon="calendar-plus"
                    label={t('schedule.addToCalendar')}
                    onPress={addToCalendar}
                />
            </Card>
        </Section>
    );
}
