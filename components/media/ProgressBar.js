import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';

export default function ProgressBar({ label, fraction, colour = 'primary', style }) {
    const { tw } = useAppTheme();
    const percent = Math.round(100 * Math.min(1, fraction));
    return (
        <View
            role="progressbar"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            style={[tw`h-1.5 overflow-hidden rounded-full bg-line`, style]}
        >
            <View style={[tw`h-full bg-${colour}`, { width: `${percent}%` }]} />
        </View>
    );
}
