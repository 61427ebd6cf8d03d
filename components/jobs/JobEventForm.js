import { useTranslation } from 'react-i18next';
import { EVENT_SCHEMAS, ISSUE_REASONS } from '../../functions/domain/eventSchemas';
import useEventForm from '../../hooks/useEventForm';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import PhotoInput from '../media/PhotoInput';
import Banner from '../ui/Banner';

/** Shows one field for each detail in the schema of `event`. */
export default function JobEventForm({ task, event, onSent }) {
    const { t } = useTranslation();
    const form = useEventForm({ taskId: task.id, event, onSent });
    const { control } = form;
    const { shape } = EVENT_SCHEMAS[event];
    return (
        <FormBody form={form} guardsChanges submitLabel={t(`actions.${event}.confirm`)}>
            <Banner
                tone="positive"
                message={t(`actions.${event}.message`, { amount: task.agreedPaise })}
            />
            {shape.issueReason && (
                <Field control={control} name="issueReason" label={t('issue.reason')}>
                    {(field) => (
                        <ChipGroup
                            values={ISSUE_REASONS[task.role]}
                            getLabel={(reason) => t(`issue.reasons.${reason}`)}
                            {...field}
                        />
                    )}
                </Field>
            )}
            {shape.text && (
                <TextField
                    control={control}
                    name="text"
                    label={t(`actions.${event}.textLabel`)}
                    multiline
                />
            )}
            {shape.imageUrls && (
                <Field control={control} name="photos" label={t('media.photos')} isOptional>
                    {(field) => <PhotoInput {...field} />}
                </Field>
            )}
        </FormBody>
    );
}
