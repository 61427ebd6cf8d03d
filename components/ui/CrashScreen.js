import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import { clearSavedData } from '../../stores/savedData';
import EmptyState from './EmptyState';

export default function CrashScreen({ resetErrorBoundary }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();

    // A damaged saved copy would fail the same way on every render.
    function restartApp() {
        clearSavedData();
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
