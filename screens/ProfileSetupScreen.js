import { useTranslation } from 'react-i18next';
import ProfileForm from '../components/people/ProfileForm';
import IconButton from '../components/ui/IconButton';
import Screen from '../components/ui/Screen';
import { signOutUser } from '../helpers/auth';

export default function ProfileSetupScreen() {
    const { t } = useTranslation();
    return (
        <Screen
            title={t('profileForm.setupTitle')}
            headerActions={
                <IconButton
                    icon="logout"
                    label={t('actions.signOut.label')}
                    onPress={signOutUser}
                />
            }
        >
            <ProfileForm submitLabel={t('common.continue')} />
        </Screen>
    );
}
