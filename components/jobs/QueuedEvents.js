import { useTranslation } from 'react-i18next';
import { useOutboxItems } from '../../stores/outbox';
import RefusedItem from '../chat/RefusedItem';
import Card from '../ui/Card';
import ListRow from '../ui/ListRow';

export default function QueuedEvents({ taskId }) {
    const { t } = useTranslation();
    const items = useOutboxItems(taskId).filter(({ status }) => status !== 'sent');
    return items.map((item) => (
        <Card key={item.id}>
            <ListRow
                icon="cloud-upload-outline"
                tone="attention"
                label={t(`actions.${item.event}.label`)}
                hint={item.status === 'pending' && t('job.queued')}
            />
            {item.status === 'refused' && <RefusedItem item={item} />}
        </Card>
    ));
}
