import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

const ICONS = {
    terms: 'file-document-outline',
    privacy: 'lock-outline',
    prohibited: 'cancel',
    deletion: 'account-remove-outline',
};

export default function LegalLinks({ pages }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    return (
        <Card>
            {pages.map((page) => (
                <ListRow
                    key={page}
                    icon={ICONS[page]}
                    label={t(`legal:${page}.title`)}
                    onPress={() => navigation.navigate('Legal', { page })}
                />
            ))}
        </Card>
    );
}
