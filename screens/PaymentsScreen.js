import { useTranslation } from 'react-i18next';
import PaymentCard from '../components/money/PaymentCard';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { getPaymentsSource } from '../helpers/ledger';
import useLiveList from '../hooks/useLiveList';
import { useUserId } from '../stores/session';

export default function PaymentsScreen({ navigation }) {
    const { t } = useTranslation();
    const payments = useLiveList(getPaymentsSource(useUserId()));
    return (
        <Screen title={t('payments.title')}>
            <PagedList
                list={payments}
                renderItem={(payment) => (
                    <PaymentCard
                        payment={payment}
                        onPress={() => navigation.navigate('Receipt', { paymentId: payment.id })}
                    />
                )}
                emptyState={{
                    icon: 'receipt-text-outline',
                    title: t('payments.emptyTitle'),
                    message: t('payments.emptyMessage'),
                    action: {
                        label: t('taskForm.post'),
                        onPress: () => navigation.navigate('PostTask'),
                    },
                }}
            />
        </Screen>
    );
}
