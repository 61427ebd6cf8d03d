import { View } from 'react-native';
import { playSelectionHaptic } from '../../helpers/haptics';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Touchable from './Touchable';

/** A switch whose whole row is the touch target. */
export default function SwitchRow({ label, hint, value, onChange, disabled }) {
    const { tw } = useAppTheme();
    return (
        <Touchable
            role="switch"
            aria-checked={value}
            disabled={disabled}
            onPress={() => {
                playSelectionHaptic();
                onChange(!value);
            }}
            style={tw`min-h-11 flex-row items-center gap-3`}
        >
            <View style={tw`flex-1`}>
                <AppText variant="strong">{label}</AppText>
                {hint && (
                    <AppText variant="caption" colour="muted">
                        {hint}
                    </AppText>
                )}
            </View>
            <View
                style={[
                    tw`w-12 rounded-full p-1`,
                    value ? tw`items-end bg-primary` : tw`bg-lineStrong`,
                ]}
            >
                <View style={tw`h-5 w-5 rounded-full bg-surface`} />
            </View>
        </Touchable>
    );
}
