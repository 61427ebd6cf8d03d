import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import { TONES } from './tones';

export default function Badge({ label, tone = 'neutral' }) {
    const { tw } = useAppTheme();
    const { background, foreground } = TONES[tone];
    return (
        <View style={tw`max-w-full self-start rounded-xl px-2.5 py-0.5 bg-${background}`}>
            <AppText variant="label" colour={foreground}>
                {label}
            </AppText>
        </View>
    );
}
