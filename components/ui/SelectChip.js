import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from './AppText';
import Icon from './Icon';
import Sheet from './Sheet';
import Touchable from './Touchable';

/** A chip that opens the platform's picker: a dialog on Android and a wheel on iOS. */
export default function SelectChip({ label, values, value, getLabel, onChange }) {
    const { tw, colours, textStyles } = useAppTheme();
    const { fontFamily } = textStyles.body;
    const [isWheelOpen, setIsWheelOpen] = useState(false);
    const isIos = Platform.OS === 'ios';

    const chip = (
        <View
            aria-hidden
            style={tw`min-h-11 flex-row items-center rounded-full border border-line bg-surface pl-3.5 pr-2`}
        >
            <AppText variant="label">{getLabel(value)}</AppText>
            <Icon name="chevron-down" size={20} />
        </View>
    );
    const picker = (
        <Picker
            aria-label={label}
            accessibilityLabel={label}
            prompt={label}
            selectedValue={String(value)}
            onValueChange={(itemValue, index) => onChange(values[index])}
            itemStyle={{ color: colours.ink, fontFamily }}
            style={
                isIos ? undefined : [tw`absolute inset-0 h-full w-full opacity-0`, { fontFamily }]
            }
        >
            {values.map((option) => (
                <Picker.Item key={String(option)} value={String(option)} label={getLabel(option)} />
            ))}
        </Picker>
    );

    if (!isIos) {
        // The transparent picker lies over the chip and receives its taps.
        return (
            <View style={tw`overflow-hidden`}>
                {chip}
                {picker}
            </View>
        );
    }
    return (
        <>
            <Touchable
                aria-label={`${label}: ${getLabel(value)}`}
                onPress={() => setIsWheelOpen(true)}
            >
                {chip}
            </Touchable>
            {isWheelOpen && (
                <Sheet title={label} onClose={() => setIsWheelOpen(false)}>
                    {picker}
                </Sheet>
            )}
        </>
    );
}
