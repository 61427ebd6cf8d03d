import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TASK_MODES } from '../../functions/domain/taskSchema';
import { getHomeLocation } from '../../helpers/account';
import { useAccount } from '../../stores/session';
import AmountField from '../forms/AmountField';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import TimeInput from '../forms/TimeInput';
import PhotoInput from '../media/PhotoInput';
import VoiceInput from '../media/VoiceInput';
import LocationInput from '../places/LocationInput';
import PhoneWarning from '../safety/PhoneWarning';
import SegmentedTabs from '../ui/SegmentedTabs';
import SwitchRow from '../ui/SwitchRow';
import CategoryGrid from './CategoryGrid';

/** The fields of `form`, which comes from useTaskForm, below an optional `banner`. */
export default function TaskForm({ form, banner, isDeadlineFirst = false, ...bodyProps }) {
    const { t } = useTranslation();
    const home = getHomeLocation(useAccount());
    const { control } = form;
    const mode = useWatch({ control, name: 'mode' });
    const deadlineField = (
        <Field control={control} name="deadline" label={t('taskForm.deadline')}>
            {(field) => <TimeInput {...field} />}
        </Field>
    );
    return (
        <FormBody form={form} {...bodyProps}>
            {banner}
            {isDeadlineFirst && deadlineField}
            <Field control={control} name="category" label={t('taskForm.category')}>
                {({ value, onChange }) => (
                    <CategoryGrid
                        itemRole="radio"
                        selected={[value]}
                        onPress={(category) => {
                            onChange(category);
                            form.suggestTitle(category);
                        }}
                    />
                )}
            </Field>
            <TextField control={control} name="title" label={t('taskForm.title')} />
            <TextField
                control={control}
                name="description"
                label={t('taskForm.description')}
                hint={t('taskForm.dictationHint')}
                isOptional
                multiline
            />
            <PhoneWarning control={control} names={['title', 'description']} />
            <Field control={control} name="voiceNotes" label={t('media.voiceNote')} isOptional>
                {(field) => <VoiceInput {...field} />}
            </Field>
            <Field control={control} name="photos" label={t('media.photos')} isOptional>
                {(field) => <PhotoInput {...field} />}
            </Field>
            <AmountField control={control} name="budgetPaise" label={t('taskForm.budget')} />
            <Controller
                control={control}
                name="negotiable"
                render={({ field: { value, onChange } }) => (
                    <SwitchRow
                        label={t('taskForm.negotiable')}
                        hint={t('taskForm.negotiableHint')}
                        value={value}
                        onChange={onChange}
                    />
                )}
            />
            <Field control={control} name="mode" label={t('taskForm.mode')}>
                {(field) => (
                    <SegmentedTabs
                        values={TASK_MODES}
                        getLabel={(option) => t(`modes.${option}`)}
                        {...field}
                    />
                )}
            </Field>
            {mode === 'in_person' && (
                <>
                    <Field control={control} name="location" label={t('taskForm.location')}>
                        {(field) => <LocationInput home={home} {...field} />}
                    </Field>
                    <TextField
                        control={control}
                        name="addressText"
                        label={t('taskForm.address')}
                        hint={t('taskForm.addressHint')}
                        autoComplete="street-address"
                        isOptional
                    />
                    <TextField
                        control={control}
                        name="landmark"
                        label={t('taskForm.landmark')}
                        isOptional
                    />
                </>
            )}
            {!isDeadlineFirst && deadlineField}
        </FormBody>
    );
}
