import { useTranslation } from 'react-i18next';
import PaymentCard from '../components/money/PaymentCard';
import TotalsCard from '../components/money/TotalsCard';
import TransferCard from '../components/money/TransferCard';
import AppText from '../components/ui/AppText';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import { getPaymentSource, getRefundsSource } from '../helpers/ledger';
import { formatReceipt, formatRefundReason } from '../helpers/paymentText';
import useDocument from '../hooks/useDocument';
import useLiveList from '../hooks/useLiveList';
import useShare from '../hooks/useShare';
import { useUserId } from '../stores/session';

export default function ReceiptScreen({ route, navigation }) {
    const { t } = useTranslation();
    const share = useShare();
    const { paymentId } = route.params;
    const request = useDocument(getPaymentSource(paymentId));
    const refunds = useLiveList(getRefundsSource(useUserId(), paymentId)).items ?? [];
    return (
        <Screen title={t('payments.receipt')}>
            <DataBoundary request={request}>
                {(payment) => (
                    <ScrollBody
                        footer={
                            <Button
                                icon="share-variant"
                                label={t('payments.shareReceipt')}
                                onPress={() => share(formatReceipt(payment))}
                            />
                        }
                    >
                        <PaymentCard
                            payment={payment}
                            onPress={() =>
                                navigation.navigate('TaskDetail', { taskId: payment.taskId })
                            }
                        />
                        <TotalsCard totals={payment} />
                        {payment.refundReason && <Banner message={formatRefundReason(payment)} />}
                        {refunds.map((refund) => (
                            <TransferCard key={refund.id} transfer={refund} />
                        ))}
                        {refunds.length > 0 && (
                            <AppText variant="caption" colour="muted">
                                {t('payments.refundHint')}
                            </AppText>
                        )}
                        <AppText selectable variant="caption" colour="muted">
                            {t('payments.reference', { reference: payment.gatewayPaymentId })}
                        </AppText>
                    </ScrollBody>
                )}
            </DataBoundary>
        </Screen>
    );
}
