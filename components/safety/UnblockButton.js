import { useTranslation } from 'react-i18next';
import { unblockUser } from '../../helpers/safety';
import { assertCanChangeSettings, useUserId } from '../../stores/session';
import AsyncButton from '../ui/AsyncButton';

export default function UnblockButton({ targetId }) {
    const { t } = useTranslation();
    const userId = useUserId();

    async function unblockTarget() {
        assertCanChangeSettings();
        await unblockUser(userId, targetId);
    }

    return <AsyncButton variant="secondary" label={t('safety.unblock')} onPress={unblockTarget} />;
}
