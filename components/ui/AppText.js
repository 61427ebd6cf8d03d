import { Text } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';

/** `variant` is a key of the theme's `textStyles`, and `colour` a key of its `colours`. */
export default function AppText({ variant = 'body', colour = 'ink', style, ...textProps }) {
    const { colours, textStyles } = useAppTheme();
    return <Text style={[textStyles[variant], { color: colours[colour] }, style]} {...textProps} />;
}
