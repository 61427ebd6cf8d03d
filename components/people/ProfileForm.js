import { useTranslation } from 'react-i18next';
import useProfileForm from '../../hooks/useProfileForm';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import PhotoInput from '../media/PhotoInput';
import LocationInput from '../places/LocationInput';
import CategoryGrid from '../tasks/CategoryGrid';

function toggleItem(items, item) {
    return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export default function ProfileForm({ onSaved, ...bodyProps }) {
    const { t } = useTranslation();
    const form = useProfileForm(onSaved);
    const { control } = form;
    return (
        <FormBody form={form} {...bodyProps}>
            <TextField
                control={control}
                name="name"
                label={t('profileForm.name')}
                autoComplete="name"
                autoCapitalize="words"
            />
            <Field
                control={control}
                name="home"
                label={t('profileForm.home')}
                hint={t('profileForm.homeHint')}
            >
                {(field) => <LocationInput {...field} />}
            </Field>
            <Field control={control} name="photos" label={t('profileForm.photo')} isOptional>
                {(field) => <PhotoInput maxCount={1} {...field} />}
            </Field>
            <Field control={control} name="skills" label={t('profileForm.skills')} isOptional>
                {({ value, onChange }) => (
                    <CategoryGrid
                        itemRole="checkbox"
                        selected={value}
                        onPress={(skill) => onChange(toggleItem(value, skill))}
                    />
                )}
            </Field>
        </FormBody>
    );
}
