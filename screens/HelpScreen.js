import { useTranslation } from 'react-i18next';
import ContactSection from '../components/safety/ContactSection';
import LegalLinks from '../components/safety/LegalLinks';
import AppText from '../components/ui/AppText';
import Card from '../components/ui/Card';
import IconText from '../components/ui/IconText';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import Section from '../components/ui/Section';
import { LEGAL_PAGES } from '../functions/domain/legal';

const STEP_ICONS = {
    post: 'clipboard-text-outline',
    pay: 'shield-lock-outline',
    release: 'hand-coin-outline',
    issue: 'headset',
};

export default function HelpScreen() {
    const { t } = useTranslation();
    return (
        <Screen title={t('help.title')}>
            <ScrollBody>
                <Section title={t('help.howItWorks')}>
                    <Card>
                        {Object.entries(STEP_ICONS).map(([step, icon]) => (
                            <IconText
                                key={step}
                                variant="body"
                                icon={icon}
                                label={t(`help.steps.${step}`)}
                            />
                        ))}
                    </Card>
                </Section>
                <ContactSection />
                <LegalLinks pages={LEGAL_PAGES} />
                <AppText variant="caption" colour="muted">
                    {t('places.credit')}
                </AppText>
            </ScrollBody>
        </Screen>
    );
}
