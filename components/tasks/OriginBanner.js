import { useTranslation } from 'react-i18next';
import { CAN_OPEN_SETTINGS, openAppSettings } from '../../helpers/links';
import Banner from '../ui/Banner';

const PERMISSION_REASONS = ['locationNotAsked', 'locationDenied'];

/** Says that Nearby measures from the home area because of `error`, and offers the remedy. */
export default function OriginBanner({ error, onRequestPosition }) {
    const { t } = useTranslation();
    const needsPermission = PERMISSION_REASONS.includes(error.reason);
    const needsSettings = error.reason === 'locationDenied' && CAN_OPEN_SETTINGS;
    return (
        <Banner
            icon="home-map-marker"
            tone="positive"
            message={t(needsPermission ? 'browse.usingHome' : 'browse.positionFailed')}
            action={{
                label: t(needsPermission ? 'browse.allowLocation' : 'common.retry'),
                onPress: needsSettings ? openAppSettings : onRequestPosition,
            }}
        />
    );
}
