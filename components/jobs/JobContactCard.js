import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatMobile } from '../../functions/domain/phone';
import { openDialler, openDirections } from '../../helpers/links';
import { formatAddress } from '../../helpers/taskText';
import { getOtherPartyId } from '../../helpers/tasks';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import useJobContact from '../../hooks/useJobContact';
import ChatButton from '../chat/ChatButton';
import PersonRow from '../people/PersonRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ErrorBanner from '../ui/ErrorBanner';
import IconText from '../ui/IconText';
import Section from '../ui/Section';

function ContactDetails({ task, contact }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const isHelper = task.role === 'helper';
    const isInPerson = task.mode === 'in_person';
    const phone = isHelper ? contact.posterPhone : contact.helperPhone;
    const call = useAction(() => openDialler(phone));
    const directions = useAction(() => openDirections(contact));
    return (
        <>
            <IconText variant="body" icon="phone-outline" label={formatMobile(phone)} />
            {isInPerson && (
                <IconText
                    variant="body"
                    icon="map-marker-outline"
                    label={t('job.workAddress', { address: formatAddress(task, contact) })}
                />
            )}
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Button
                    variant="secondary"
                    icon="phone"
                    label={t('job.call')}
                    onPress={call.run}
                    style={tw`grow`}
                />
                <ChatButton taskId={task.id} helperId={task.helperId} style={tw`grow`} />
                {isHelper && isInPerson && (
                    <Button
                        variant="secondary"
                        icon="directions"
                        label={t('job.directions')}
                        onPress={directions.run}
                        style={tw`grow`}
                    />
                )}
            </View>
            <ErrorBanner error={call.error ?? directions.error} />
        </>
    );
}

/** The other party, and while the job is active their phone number and the address. */
export default function JobContactCard({ task }) {
    const { t } = useTranslation();
    const contact = useJobContact(task);
    const isHelper = task.role === 'helper';
    return (
        <Section title={t(isHelper ? 'task.postedBy' : 'job.yourHelper')}>
            <Card>
                <PersonRow userId={getOtherPartyId(task)} isLarge={!isHelper} />
                {contact?.helperPhone ? (
                    <ContactDetails task={task} contact={contact} />
                ) : (
                    <ChatButton taskId={task.id} helperId={task.helperId} />
                )}
            </Card>
        </Section>
    );
}
