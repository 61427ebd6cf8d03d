import { useTranslation } from 'react-i18next';
import { getNow } from '../../helpers/dates';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';
import JobEventButton from './JobEventButton';

const ICON_BY_EVENT = {
    requestExtra: 'cash-plus',
    requestChanges: 'pencil-outline',
    raiseIssue: 'headset',
    reportNoShow: 'account-clock-outline',
    cancel: 'close-circle-outline',
    withdraw: 'exit-run',
};

function EventRow({ icon, label, variant, onPress }) {
    return (
        <ListRow
            icon={icon}
            tone={variant === 'danger' ? 'danger' : 'positive'}
            label={label}
            onPress={onPress}
        />
    );
}

/** The less common events of a job, as rows that do not compete with its main button. */
export default function SideEventsSection({ task }) {
    const { t } = useTranslation();
    const events = Object.keys(ICON_BY_EVENT).filter(
        (event) =>
            task.events.includes(event) && (event !== 'reportNoShow' || task.dueAt <= getNow()),
    );
    if (events.length === 0) {
        return null;
    }
    return (
        <Section title={t('job.otherActions')}>
            <Card>
                {events.map((event) => (
                    <JobEventButton
                        key={event}
                        task={task}
                        event={event}
                        icon={ICON_BY_EVENT[event]}
                        Trigger={EventRow}
                    />
                ))}
            </Card>
        </Section>
    );
}
