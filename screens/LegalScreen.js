import { useTranslation } from 'react-i18next';
import ContactSection from '../components/safety/ContactSection';
import AppText from '../components/ui/AppText';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import Section from '../components/ui/Section';
import { OPERATOR } from '../functions/domain/legal';

export default function LegalScreen({ route }) {
    const { t } = useTranslation();
    const { title, summary, sections } = t(`legal:${route.params.page}`, {
        ...OPERATOR,
        returnObjects: true,
    });
    return (
        <Screen title={title}>
            <ScrollBody>
                <AppText colour="muted">{summary}</AppText>
                {Object.values(sections).map(({ heading, text }) => (
                    <Section key={heading} title={heading}>
                        <AppText selectable>{text}</AppText>
                    </Section>
                ))}
                <ContactSection />
            </ScrollBody>
        </Screen>
    );
}
