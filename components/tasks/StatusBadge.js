import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';

const TONE_BY_STATUS = {
    open: 'positive',
    assigned: 'positive',
    done_pending: 'attention',
    completed: 'positive',
    disputed: 'danger',
    pending: 'attention',
    accepted: 'positive',
};

/** `status` is that of a task or of an offer. */
export default function StatusBadge({ status }) {
    const { t } = useTranslation();
    return <Badge label={t(`statuses.${status}`)} tone={TONE_BY_STATUS[status]} />;
}
