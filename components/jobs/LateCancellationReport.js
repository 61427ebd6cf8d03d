import { useTranslation } from 'react-i18next';
import { submitReport } from '../../helpers/safety';
import { showToast } from '../../stores/toast';
import AppText from '../ui/AppText';
import AsyncButton from '../ui/AsyncButton';
import Card from '../ui/Card';

export default function LateCancellationReport({ task }) {
    const { t } = useTranslation();

    async function reportPoster() {
        await submitReport({
            targetId: task.posterId,
            subject: 'thread',
            taskId: task.id,
            reason: 'late_cancellation',
        });
        showToast(t('safety.reported'));
    }

    return (
        <Card>
            <AppText>{t('doorstep.lateCancellation')}</AppText>
            <AsyncButton
                variant="secondary"
                icon="flag-outline"
                label={t('safety.report')}
                onPress={reportPoster}
            />
        </Card>
    );
}
