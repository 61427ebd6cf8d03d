import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ui/ConfirmDialog';

export default function DiscardDialog({ onConfirm, onClose }) {
    const { t } = useTranslation();
    return (
        <ConfirmDialog
            isDestructive
            title={t('unsaved.title')}
            message={t('unsaved.message')}
            confirmLabel={t('unsaved.confirm')}
            onConfirm={onConfirm}
            onClose={onClose}
        />
    );
}
