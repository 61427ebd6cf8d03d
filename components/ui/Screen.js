import { useIsFocused, useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import IconButton from './IconButton';

/** The frame of a stack screen: safe areas, the header, and room for the keyboard. */
export default function Screen({ title, headerActions, onBack, children }) {
    const { t } = useTranslation();
    const { tw, isDark } = useAppTheme();
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    return (
        <View
            style={[
                tw`flex-1 bg-background`,
                { paddingTop: insets.top, paddingBottom: insets.bottom },
            ]}
        >
            {isFocused && <StatusBar style={isDark ? 'light' : 'dark'} />}
            <View style={tw`min-h-14 flex-row items-center border-b border-line px-2`}>
                {(onBack || navigation.canGoBack()) && (
                    <IconButton
                        icon="arrow-left"
                        label={t('common.back')}
                        onPress={onBack ?? navigation.goBack}
                    />
                )}
                <AppText role="heading" variant="heading" numberOfLines={2} style={tw`flex-1 px-2`}>
                    {title}
                </AppText>
                {headerActions}
            </View>
            {/* Edge-to-edge Android does not resize the window, so both platforms use padding. */}
            <KeyboardAvoidingView behavior="padding" style={tw`flex-1`}>
                {children}
            </KeyboardAvoidingView>
        </View>
    );
}
