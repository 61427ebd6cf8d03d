import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { clearLaunchLink } from '../../helpers/links';
import useAppTheme from '../../hooks/useAppTheme';
import { clearSavedData } from '../../stores/savedData';
import EmptyState from './EmptyState';

export default function CrashScreen({ resetErrorBoundary }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();

    // A damaged saved copy, or the screen of the launch link, would fail the same way again.
    function restartApp() {
        clearSavedData();
        clearLaunchLink();
        resetErrorBoundary();
    }

    return (
        <View style={tw`flex-1 justify-center bg-background`}>
            <EmptyState
                icon="tools"
                title={t('crash.title')}
                message={t('crash.message')}
                action={{ label: t('crash.restart'), onPress: restartApp }}
            />
        </View>
    );
}
