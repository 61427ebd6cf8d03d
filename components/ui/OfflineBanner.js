import { useIsOffline } from '../../stores/connection';
import Banner from './Banner';

export default function OfflineBanner({ message }) {
    return useIsOffline() ? <Banner icon="cloud-off-outline" message={message} /> : null;
}
