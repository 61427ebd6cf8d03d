import { useTranslation } from 'react-i18next';
import { getErrorMessage } from '../../helpers/errors';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../helpers/links';
import Banner from './Banner';

const PERMISSION_REASONS = ['calendarDenied', 'cameraDenied', 'locationDenied', 'microphoneDenied'];

export default function ErrorBanner({ error }) {
    const { t } = useTranslation();
    if (!error) {
        return null;
    }
    const isPermissionError = PERMISSION_REASONS.includes(error.reason);
    return (
        <Banner
            tone={isPermissionError ? 'attention' : 'danger'}
            icon="alert-circle-outline"
            message={getErrorMessage(error)}
            action={
                isPermissionError &&
                CAN_OPEN_SETTINGS && { label: t('common.openSettings'), onPress: openAppSettings }
            }
        />
    );
}
