import { useTranslation } from 'react-i18next';
import MoneyCard from './MoneyCard';

const TONE_BY_STATUS = { paid: 'attention', released: 'positive', refunded: 'neutral' };

export default function PaymentCard({ payment, onPress }) {
    const { t } = useTranslation();
    return (
        <MoneyCard
            title={payment.taskTitle}
            amountPaise={payment.totalPaise}
            timeMs={payment.paidAt}
            statusLabel={t(`payments.statuses.${payment.status}`)}
            tone={TONE_BY_STATUS[payment.status]}
            onPress={onPress}
        />
    );
}
