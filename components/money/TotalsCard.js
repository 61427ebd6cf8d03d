import { useTranslation } from 'react-i18next';
import Card from '../ui/Card';
import AmountRow from './AmountRow';

/** `totals` is a payment or the result of getCheckoutTotals. */
export default function TotalsCard({ totals: { amountPaise, feePaise, waivedPaise, totalPaise } }) {
    const { t } = useTranslation();
    return (
        <Card>
            <AmountRow label={t('checkout.amount')} amountPaise={amountPaise} />
            <AmountRow label={t('checkout.fee')} amountPaise={feePaise + waivedPaise} />
            {waivedPaise > 0 && (
                <AmountRow label={t('checkout.waived')} amountPaise={-waivedPaise} />
            )}
            <AmountRow isTotal label={t('checkout.total')} amountPaise={totalPaise} />
        </Card>
    );
}
