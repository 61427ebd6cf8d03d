import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { TONES } from './tones';

/** `action` is an optional `{ label, onPress }`. */
export default function Banner({
    message,
    icon = 'information-outline',
    tone = 'attention',
    action,
}) {
    const { tw } = useAppTheme();
    const { background, foreground } = TONES[tone];
    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            style={tw`flex-row flex-wrap items-center justify-end gap-x-3 rounded-xl px-3 bg-${background}`}
        >
            <View style={tw`shrink grow basis-48 flex-row items-center gap-2.5 py-2.5`}>
                <Icon name={icon} size={20} colour={foreground} />
                <AppText variant="caption" colour={foreground} style={tw`flex-1`}>
                    {message}
                </AppText>
            </View>
            {action && (
                <Touchable
                    onPress={action.onPress}
                    style={tw`min-h-11 min-w-11 items-center justify-center`}
                >
                    <AppText variant="label" colour={foreground} style={tw`underline`}>
                        {action.label}
                    </AppText>
                </Touchable>
            )}
        </View>
    );
}
