import { useTranslation } from 'react-i18next';
import { OPERATOR } from '../../functions/domain/legal';
import { openMailComposer } from '../../helpers/links';
import AppText from '../ui/AppText';
import AsyncButton from '../ui/AsyncButton';
import Card from '../ui/Card';
import Section from '../ui/Section';

export default function ContactSection() {
    const { t } = useTranslation();
    return (
        <Section title={t('help.contact')}>
            <Card>
                <AppText selectable>{t('legal:contact', OPERATOR)}</AppText>
                <AsyncButton
                    variant="secondary"
                    icon="email-outline"
                    label={t('help.writeToUs')}
                    onPress={() => openMailComposer(OPERATOR.grievanceEmail)}
                />
            </Card>
        </Section>
    );
}
