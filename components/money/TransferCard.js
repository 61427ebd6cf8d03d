import { useTranslation } from 'react-i18next';
import MoneyCard from './MoneyCard';

const TONE_BY_STATUS = {
    waiting: 'attention',
    sending: 'attention',
    arrived: 'positive',
    failed: 'danger',
};

export default function TransferCard({ transfer, onPress }) {
    const { t } = useTranslation();
    return (
        <MoneyCard
            title={transfer.kind === 'payout' ? transfer.taskTitle : t('payments.refund')}
            amountPaise={transfer.amountPaise}
            timeMs={transfer.createdAt}
            statusLabel={t(`transferStatuses.${transfer.kind}.${transfer.status}`)}
            tone={TONE_BY_STATUS[transfer.status]}
            onPress={onPress}
        />
    );
}
