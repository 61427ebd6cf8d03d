import { useTranslation } from 'react-i18next';
import { unblockUser } from '../../helpers/safety';
import { useUserId } from '../../stores/session';
import AsyncButton from '../ui/AsyncButton';

export default function UnblockButton({ targetId }) {
    const { t } = useTranslation();
    const userId = useUserId();
    return (
        <AsyncButton
            variant="secondary"
            label={t('safety.unblock')}
            onPress={() => unblockUser(userId, targetId)}
        />
    );
}
