import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { blockUser, unblockUser } from '../../helpers/safety';
import useAction from '../../hooks/useAction';
import { assertCanChangeSettings, useSession } from '../../stores/session';
import { showToast } from '../../stores/toast';
import ErrorBanner from '../ui/ErrorBanner';
import IconButton from '../ui/IconButton';
import ListRow from '../ui/ListRow';
import Sheet from '../ui/Sheet';

/** Blocks or reports `targetId`. `subject` is one of REPORT_SUBJECTS. */
export default function SafetyButton({ targetId, subject, taskId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { userId, account } = useSession();
    const [isOpen, setIsOpen] = useState(false);
    const isBlocked = account.blockedIds.includes(targetId);
    const toggleBlock = useAction(async () => {
        assertCanChangeSettings();
        await (isBlocked ? unblockUser(userId, targetId) : blockUser(userId, targetId));
        setIsOpen(false);
        showToast(t(isBlocked ? 'safety.unblocked' : 'safety.blocked'));
    });

    function openReport() {
        setIsOpen(false);
        navigation.navigate('Report', { targetId, subject, taskId });
    }

    if (targetId === userId) {
        return null;
    }
    return (
        <>
            <IconButton
                icon="dots-vertical"
                label={t('safety.title')}
                onPress={() => setIsOpen(true)}
            />
            {isOpen && (
                <Sheet title={t('safety.title')} onClose={() => setIsOpen(false)}>
                    <ListRow
                        icon="flag-outline"
                        tone="attention"
                        label={t('safety.report')}
                        hint={t('safety.reportHint')}
                        onPress={openReport}
                    />
                    <ListRow
                        icon="cancel"
                        tone="danger"
                        label={t(isBlocked ? 'safety.unblock' : 'safety.block')}
                        hint={!isBlocked && t('safety.blockHint')}
                        onPress={toggleBlock.run}
                    />
                    <ErrorBanner error={toggleBlock.error} />
                </Sheet>
            )}
        </>
    );
}
