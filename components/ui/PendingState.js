import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getErrorMessage } from '../../helpers/errors';
import useAppTheme from '../../hooks/useAppTheme';
import { useIsOffline } from '../../stores/connection';
import Card from './Card';
import EmptyState from './EmptyState';

const SKELETON_OPACITIES = [1, 0.7, 0.4];

/** Shown while there is no data: the offline state, the error with Retry, or a skeleton. */
export default function PendingState({ error, onRetry }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const isOffline = useIsOffline();
    const retryAction = { label: t('common.retry'), variant: 'secondary', onPress: onRetry };

    if (isOffline) {
        return (
            <EmptyState
                icon="cloud-off-outline"
                title={t('offline.title')}
                message={t('offline.message')}
                action={retryAction}
            />
        );
    }
    if (error) {
        return (
            <EmptyState
                icon="alert-circle-outline"
                title={t('common.loadFailed')}
                message={getErrorMessage(error)}
                action={retryAction}
            />
        );
    }
    return (
        <View accessible role="progressbar" aria-label={t('common.loading')} style={tw`gap-3`}>
            {SKELETON_OPACITIES.map((opacity) => (
                <Card key={opacity} style={[tw`flex-row`, { opacity }]}>
                    <View style={tw`h-11 w-11 rounded-xl bg-surfaceMuted`} />
                    <View style={tw`flex-1 gap-3`}>
                        <View style={tw`h-3 w-1/3 rounded bg-surfaceMuted`} />
                        <View style={tw`h-4 w-5/6 rounded bg-surfaceMuted`} />
                        <View style={tw`h-3 w-1/2 rounded bg-surfaceMuted`} />
                    </View>
                </Card>
            ))}
        </View>
    );
}
