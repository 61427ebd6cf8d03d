import { useTranslation } from 'react-i18next';
import FormBody from '../components/forms/FormBody';
import TextField from '../components/forms/TextField';
import AppText from '../components/ui/AppText';
import Banner from '../components/ui/Banner';
import Card from '../components/ui/Card';
import DataBoundary from '../components/ui/DataBoundary';
import ListRow from '../components/ui/ListRow';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import { appealFormSchema } from '../functions/domain/formSchemas';
import { formatDay } from '../helpers/dates';
import { getSanctionSource, submitAppeal } from '../helpers/safety';
import useDocument from '../hooks/useDocument';
import useSchemaForm from '../hooks/useSchemaForm';
import { useUserId } from '../stores/session';

function SanctionCard({ sanction: { action, text, status, answerText, createdAt } }) {
    const { t } = useTranslation();
    return (
        <Card>
            <ListRow
                icon="shield-alert-outline"
                tone="danger"
                label={t(`sanction.actions.${action}`)}
                hint={formatDay(createdAt)}
            />
            <AppText selectable>{text}</AppText>
            {status !== 'active' && (
                <Banner
                    tone={status === 'lifted' ? 'positive' : 'attention'}
                    message={t(`sanction.statuses.${status}`)}
                />
            )}
            {answerText && <AppText selectable>{answerText}</AppText>}
        </Card>
    );
}

export default function SanctionScreen({ route }) {
    const { t } = useTranslation();
    const { sanctionId } = route.params;
    const request = useDocument(getSanctionSource(useUserId(), sanctionId));
    const form = useSchemaForm({
        schema: appealFormSchema,
        defaultValues: { text: '' },
        onSubmit: ({ text }) => submitAppeal(sanctionId, text),
    });
    return (
        <Screen title={t('sanction.title')}>
            <DataBoundary request={request}>
                {(sanction) =>
                    sanction.status === 'active' ? (
                        <FormBody form={form} guardsChanges submitLabel={t('sanction.appeal')}>
                            <SanctionCard sanction={sanction} />
                            <TextField
                                control={form.control}
                                name="text"
                                label={t('sanction.appealLabel')}
                                multiline
                            />
                        </FormBody>
                    ) : (
                        <ScrollBody>
                            <SanctionCard sanction={sanction} />
                        </ScrollBody>
                    )
                }
            </DataBoundary>
        </Screen>
    );
}
