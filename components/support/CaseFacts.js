import { useTranslation } from 'react-i18next';
import { formatMobile } from '../../functions/domain/phone';
import { openDialler } from '../../helpers/links';
import TimelineEntry from '../jobs/TimelineEntry';
import AmountRow from '../money/AmountRow';
import TransferCard from '../money/TransferCard';
import PersonRow from '../people/PersonRow';
import TaskSummary from '../tasks/TaskSummary';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';
import Section from '../ui/Section';

function PhoneRow({ phone, hint }) {
    return (
        <ListRow
            icon="phone"
            label={formatMobile(phone)}
            hint={hint}
            onPress={() => openDialler(phone)}
        />
    );
}

export default function CaseFacts({ supportCase }) {
    const { t } = useTranslation();
    const { kind, amountPaise, contactPhone, transfer, task, parties, events } = supportCase;
    return (
        <>
            <Card>
                <AmountRow label={t(`support.kinds.${kind}`)} amountPaise={amountPaise} />
                {contactPhone && (
                    <PhoneRow phone={contactPhone} hint={t('support.deletedContact')} />
                )}
            </Card>
            {transfer && <TransferCard transfer={transfer} />}
            <TaskSummary task={task} />
            {parties.map(({ id, phone }) => (
                <Card key={id}>
                    <PersonRow userId={id}>
                        <Badge label={t(id === task.posterId ? 'roles.poster' : 'roles.helper')} />
                    </PersonRow>
                    {phone && <PhoneRow phone={phone} />}
                </Card>
            ))}
            <Section title={t('job.timeline')}>
                <Card>
                    {events.map((entry) => (
                        <TimelineEntry key={entry.id} entry={entry} />
                    ))}
                </Card>
            </Section>
        </>
    );
}
