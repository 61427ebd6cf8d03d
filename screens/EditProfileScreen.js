import { useTranslation } from 'react-i18next';
import ProfileForm from '../components/people/ProfileForm';
import Screen from '../components/ui/Screen';

export default function EditProfileScreen({ navigation }) {
    const { t } = useTranslation();
    return (
        <Screen title={t('profileForm.editTitle')}>
            <ProfileForm submitLabel={t('common.save')} guardsChanges onSaved={navigation.goBack} />
        </Screen>
    );
}
