import { Pressable } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';

export default function Touchable({ style, disabled, onPress, ...pressableProps }) {
    const { tw } = useAppTheme();
    return (
        <Pressable
            role="button"
            disabled={disabled}
            onPress={() => onPress?.()}
            style={({ pressed }) => [style, pressed && tw`opacity-70`, disabled && tw`opacity-50`]}
            {...pressableProps}
        />
    );
}
