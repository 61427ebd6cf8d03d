import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';

const MAX_SHOWN_COUNT = 9;

/** Decorative: the control that holds it states the count in its own label. */
export default function CountBadge({ count, style }) {
    const { tw } = useAppTheme();
    if (count === 0) {
        return null;
    }
    return (
        <View
            aria-hidden
            style={[
                tw`min-h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1`,
                style,
            ]}
        >
            <AppText variant="micro" colour="onAccent" numberOfLines={1} allowFontScaling={false}>
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
}
