import { useTranslation } from 'react-i18next';
import AmountHighlight from '../components/money/AmountHighlight';
import EarningsChart from '../components/money/EarningsChart';
import PayoutPrompt from '../components/money/PayoutPrompt';
import TransferCard from '../components/money/TransferCard';
import Card from '../components/ui/Card';
import DataBoundary from '../components/ui/DataBoundary';
import ListRow from '../components/ui/ListRow';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import { formatRupees } from '../functions/domain/money';
import { getEarnedPaise, getEarningsSource, getPayoutsSource } from '../helpers/ledger';
import useDocument from '../hooks/useDocument';
import useLiveList from '../hooks/useLiveList';
import { useUserId } from '../stores/session';

const TOTALS = [
    { field: 'heldPaise', icon: 'lock-outline', tone: 'neutral' },
    { field: 'owedPaise', icon: 'bank-transfer-in', tone: 'attention' },
    { field: 'paidPaise', icon: 'check-circle-outline', tone: 'positive' },
];

export default function EarningsScreen({ navigation }) {
    const { t } = useTranslation();
    const userId = useUserId();
    const earningsRequest = useDocument(getEarningsSource(userId));
    const payouts = useLiveList(getPayoutsSource(userId));
    return (
        <Screen title={t('earnings.title')}>
            <DataBoundary request={earningsRequest}>
                {(earnings) => (
                    <PagedList
                        list={payouts}
                        header={
                            <>
                                <PayoutPrompt />
                                <Card>
                                    <AmountHighlight
                                        label={t('earnings.total')}
                                        amountPaise={getEarnedPaise(earnings)}
                                    />
                                    {TOTALS.map(({ field, ...rowProps }) => (
                                        <ListRow
                                            key={field}
                                            label={t(`earnings.${field}.label`)}
                                            hint={t(`earnings.${field}.hint`)}
                                            value={formatRupees(earnings[field])}
                                            {...rowProps}
                                        />
                                    ))}
                                </Card>
                                {payouts.items?.length > 0 && <EarningsChart earnings={earnings} />}
                            </>
                        }
                        getSectionTitle={() => t('common.history')}
                        renderItem={(transfer) => (
                            <TransferCard
                                transfer={transfer}
                                onPress={() =>
                                    navigation.navigate('ActiveTask', { taskId: transfer.taskId })
                                }
                            />
                        )}
                        emptyState={{
                            icon: 'wallet-outline',
                            title: t('earnings.emptyTitle'),
                            message: t('earnings.emptyMessage'),
                            action: {
                                label: t('home.findWork'),
                                onPress: () => navigation.popTo('Tabs', { screen: 'Browse' }),
                            },
                        }}
                    />
                )}
            </DataBoundary>
        </Screen>
    );
}
