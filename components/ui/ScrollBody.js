import { ScrollView, View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';

/** Scrolling content above a fixed `footer`, which holds the screen's main button. */
export default function ScrollBody({ footer, scrollRef, children }) {
    const { tw } = useAppTheme();
    return (
        <>
            <ScrollView
                ref={scrollRef}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={tw`grow gap-4 p-4 pb-6`}
            >
                {children}
            </ScrollView>
            {footer && (
                <View style={tw`gap-2 border-t border-line bg-background px-4 py-3`}>{footer}</View>
            )}
        </>
    );
}
