import { useTranslation } from 'react-i18next';
import { ISSUE_REASONS } from '../../functions/domain/eventSchemas';
import useEventForm from '../../hooks/useEventForm';
import AmountField from '../forms/AmountField';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import TimeInput from '../forms/TimeInput';
import DocumentInput from '../media/DocumentInput';
import PhotoInput from '../media/PhotoInput';
import Banner from '../ui/Banner';

/** Shows one field for each detail in the schema of `event`. */
export default function JobEventForm({ task, event, onSent }) {
    const { t } = useTranslation();
    const form = useEventForm({ taskId: task.id, event, onSent });
    const { control } = form;
    const hasDetail = (name) => form.detailNames.includes(name);
    return (
        <FormBody
            form={form}
            guardsChanges
            worksOffline={form.isQueued}
            submitLabel={t(`actions.${event}.confirm`)}
        >
            <Banner
                tone="positive"
                message={t(`actions.${event}.message`, { amount: task.agreedPaise })}
            />
            {hasDetail('issueReason') && (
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
            {hasDetail('time') && (
                <Field control={control} name="time" label={t('common.time')}>
                    {(field) => <TimeInput {...field} />}
                </Field>
            )}
            {hasDetail('code') && (
                <TextField
                    control={control}
                    name="code"
                    label={t('doorstep.startCode')}
                    variant="title"
                    inputMode="numeric"
                    autoFocus
                />
            )}
            {hasDetail('amountPaise') && (
                <AmountField control={control} name="amountPaise" label={t('common.amount')} />
            )}
            {hasDetail('text') && (
                <TextField
                    control={control}
                    name="text"
                    label={t(`actions.${event}.textLabel`)}
                    isOptional={event === 'markDone'}
                    multiline
                />
            )}
            {hasDetail('imageUrls') && (
                <Field
                    control={control}
                    name="photos"
                    label={t('media.photos', { context: event })}
                    isOptional
                >
                    {(field) => <PhotoInput {...field} />}
                </Field>
            )}
            {hasDetail('files') && task.mode === 'online' && (
                <Field
                    control={control}
                    name="documents"
                    label={t('media.files')}
                    hint={t('media.filesHint')}
                    isOptional
                >
                    {(field) => <DocumentInput {...field} />}
                </Field>
            )}
        </FormBody>
    );
}
