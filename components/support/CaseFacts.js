import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMobile } from '../../functions/domain/phone';
import { formatDayAndTime } from '../../helpers/dates';
import { openDialler } from '../../helpers/links';
import { getMessageText } from '../../helpers/messageText';
import { getDisplayName } from '../../helpers/people';
import MessageBubble from '../chat/MessageBubble';
import TimelineEntry from '../jobs/TimelineEntry';
import AmountRow from '../money/AmountRow';
import TransferCard from '../money/TransferCard';
import PersonRow from '../people/PersonRow';
import ReviewCard from '../people/ReviewCard';
import TaskSummary from '../tasks/TaskSummary';
import AppText from '../ui/AppText';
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

function getPartyRole({ targetId, partyIds, task }, userId) {
    if (userId === targetId) {
        return 'reported';
    }
    if (targetId) {
        return userId === partyIds[0] ? 'reporter' : 'reviewed';
    }
    return userId === task.posterId ? 'poster' : 'helper';
}

function CaseSummary({
    supportCase: { kind, amountPaise, contactPhone, reason, text, sanctionAction, sanctionText },
}) {
    const { t } = useTranslation();
    const label = t(`support.kinds.${kind}`, { context: sanctionAction });
    return (
        <Card>
            {amountPaise ? (
                <AmountRow label={label} amountPaise={amountPaise} />
            ) : (
                <AppText variant="heading">{label}</AppText>
            )}
            {reason && <Badge tone="danger" label={t(`safety.reasons.${reason}`)} />}
            {sanctionText && (
                <AppText colour="muted">{`${t('sanction.title')}: ${sanctionText}`}</AppText>
            )}
            {Boolean(text) && <AppText selectable>{text}</AppText>}
            {contactPhone && <PhoneRow phone={contactPhone} hint={t('support.deletedContact')} />}
        </Card>
    );
}

export default function CaseFacts({ supportCase }) {
    const { t } = useTranslation();
    const { transfer, review, task, parties, events, messages } = supportCase;
    const getSenderName = ({ senderId }) =>
        getDisplayName(parties.find(({ id }) => id === senderId));
    return (
        <>
            <CaseSummary supportCase={supportCase} />
            {transfer && <TransferCard transfer={transfer} />}
            {review && <ReviewCard review={review} />}
            {task && <TaskSummary task={task} />}
            {parties.map(({ id, phone }) => (
                <Card key={id}>
                    <Badge label={t(`roles.${getPartyRole(supportCase, id)}`)} />
                    <PersonRow userId={id} />
                    {phone && <PhoneRow phone={phone} />}
                </Card>
            ))}
            {events.length > 0 && (
                <Section title={t('job.timeline')}>
                    <Card>
                        {events.map((entry) => (
                            <TimelineEntry key={entry.id} entry={entry} />
                        ))}
                    </Card>
                </Section>
            )}
            {messages.length > 0 && (
                <Section title={t('chat.open')}>
                    {messages.map((message) => (
                        <View key={message.id}>
                            <AppText
                                variant="caption"
                                colour="muted"
                            >{`${getSenderName(message)} · ${formatDayAndTime(message.createdAt)}`}</AppText>
                            <MessageBubble message={message} text={getMessageText(message)} />
                        </View>
                    ))}
                </Section>
            )}
        </>
    );
}
