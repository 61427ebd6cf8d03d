import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getEarningsSource } from '../../helpers/ledger';
import useDocument from '../../hooks/useDocument';
import { useSession } from '../../stores/session';
import Banner from '../ui/Banner';

/** Asks for payout details while earned money waits for them. */
export default function PayoutPrompt() {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId, account } = useSession();
    const { data: earnings } = useDocument(
        account.payoutAccountId ? null : getEarningsSource(userId),
    );
    if (!earnings?.owedPaise) {
        return null;
    }
    return (
        <Banner
            icon="bank-outline"
            message={t('payout.prompt', { amount: earnings.owedPaise })}
            action={{ label: t('payout.add'), onPress: () => navigation.navigate('PayoutDetails') }}
        />
    );
}
