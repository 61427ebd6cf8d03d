import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/session';
import Banner from '../ui/Banner';

export default function SuspensionBanner() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { suspensionId } = useAccount();
    if (!suspensionId) {
        return null;
    }
    return (
        <Banner
            tone="danger"
            message={t('sanction.actions.suspend')}
            action={{
                label: t('sanction.seeWhy'),
                onPress: () => navigation.navigate('Sanction', { sanctionId: suspensionId }),
            }}
        />
    );
}
