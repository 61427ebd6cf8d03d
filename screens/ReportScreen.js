import { useTranslation } from 'react-i18next';
import ChipGroup from '../components/forms/ChipGroup';
import Field from '../components/forms/Field';
import FormBody from '../components/forms/FormBody';
import TextField from '../components/forms/TextField';
import Banner from '../components/ui/Banner';
import Screen from '../components/ui/Screen';
import { REPORT_REASONS, reportSchema } from '../functions/domain/reportSchema';
import { submitReport } from '../helpers/safety';
import useSchemaForm from '../hooks/useSchemaForm';
import { showToast } from '../stores/toast';

export default function ReportScreen({ route, navigation }) {
    const { t } = useTranslation();
    const form = useSchemaForm({
        schema: reportSchema,
        defaultValues: { reason: null, text: '' },
        async onSubmit(values) {
            await submitReport({ ...route.params, ...values });
            showToast(t('safety.reported'));
            navigation.goBack();
        },
    });
    return (
        <Screen title={t('safety.report')}>
            <FormBody form={form} guardsChanges submitLabel={t('actions.raiseIssue.confirm')}>
                <Banner
                    tone="positive"
                    message={t('safety.reportHint', { context: route.params.subject })}
                />
                <Field control={form.control} name="reason" label={t('issue.reason')}>
                    {(field) => (
                        <ChipGroup
                            values={REPORT_REASONS}
                            getLabel={(reason) => t(`safety.reasons.${reason}`)}
                            {...field}
                        />
                    )}
                </Field>
                <TextField
                    control={form.control}
                    name="text"
                    label={t('actions.raiseIssue.textLabel')}
                    isOptional
                    multiline
                />
            </FormBody>
        </Screen>
    );
}
