import { useTranslation } from 'react-i18next';
import { shareText } from '../helpers/sharing';
import { showToast } from '../stores/toast';

export default function useShare() {
    const { t } = useTranslation();
    return async (message) => {
        if ((await shareText(message)).isCopied) {
            showToast(t('common.copied'));
        }
    };
}
