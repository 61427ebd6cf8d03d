import { useTranslation } from 'react-i18next';
import LegalLinks from '../components/safety/LegalLinks';
import AppText from '../components/ui/AppText';
import AsyncButton from '../components/ui/AsyncButton';
import Button from '../components/ui/Button';
import IconTile from '../components/ui/IconTile';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import { acceptTerms } from '../helpers/account';
import { signOutUser } from '../helpers/auth';
import { useUserId } from '../stores/session';

const ACCEPTED_PAGES = ['terms', 'privacy', 'prohibited'];

export default function ConsentScreen() {
    const { t } = useTranslation();
    const userId = useUserId();
    return (
        <Screen title={t('consent.title')}>
            <ScrollBody
                footer={
                    <AsyncButton label={t('consent.accept')} onPress={() => acceptTerms(userId)} />
                }
            >
                <IconTile icon="handshake-outline" size={64} />
                <AppText>{t('consent.message')}</AppText>
                <LegalLinks pages={ACCEPTED_PAGES} />
                <Button variant="text" label={t('actions.signOut.label')} onPress={signOutUser} />
            </ScrollBody>
        </Screen>
    );
}
