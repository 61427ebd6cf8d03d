import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import AmountRow from '../money/AmountRow';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Section from '../ui/Section';
import EventDetails from './EventDetails';
import JobEventButton from './JobEventButton';

/** The extra that waits for the poster's answer. `entry` is its request, once that has loaded. */
export default function ExtraSection({ task, entry }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const openCheckout = () =>
        navigation.navigate('ExtraCheckout', {
            taskId: task.id,
            extraId: task.extraId,
            amountPaise: task.extraPaise,
        });
    return (
        <Section title={t('extra.title')}>
            <Card>
                <AmountRow
                    label={t('extra.requested', { context: task.role })}
                    amountPaise={task.extraPaise}
                />
                {entry && <EventDetails details={entry.details} />}
                {task.role === 'poster' && (
                    <Button
                        variant="secondary"
                        icon="lock"
                        label={t('extra.pay')}
                        onPress={openCheckout}
                    />
                )}
                <JobEventButton task={task} event="declineExtra" variant="text" />
            </Card>
        </Section>
    );
}
