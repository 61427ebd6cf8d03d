import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import Chip from '../ui/Chip';

export default function ChipGroup({ values, value, getLabel, onChange }) {
    const { tw } = useAppTheme();
    return (
        <View role="radiogroup" style={tw`flex-row flex-wrap gap-2`}>
            {values.map((option) => (
                <Chip
                    key={option}
                    label={getLabel(option)}
                    isSelected={option === value}
                    onPress={() => onChange(option)}
                />
            ))}
        </View>
    );
}
