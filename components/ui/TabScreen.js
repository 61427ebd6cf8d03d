import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';

/** The frame of a tab: the green band with `title`, `headerActions` and `headerContent`. */
export default function TabScreen({ title, subtitle, headerActions, headerContent, children }) {
    const { tw } = useAppTheme();
    const isFocused = useIsFocused();
    const insets = useSafeAreaInsets();
    return (
        <View style={tw`flex-1 bg-background`}>
            {isFocused && <StatusBar style="light" />}
            <View
                style={[
                    tw`gap-3 rounded-b-3xl bg-header px-4 pb-4`,
                    { paddingTop: insets.top + 12 },
                ]}
            >
                <View style={tw`min-h-11 flex-row items-center gap-2`}>
                    <View style={tw`flex-1`}>
                        <AppText
                            role="heading"
                            variant="title"
                            colour="onHeader"
                            numberOfLines={1}
                            adjustsFontSizeToFit
                        >
                            {title}
                        </AppText>
                        {subtitle}
                    </View>
                    {headerActions}
                </View>
                {headerContent}
            </View>
            {children}
        </View>
    );
}
