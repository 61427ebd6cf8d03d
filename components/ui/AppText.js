import { Text } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import useTextStyle from '../../hooks/useTextStyle';

/** `variant` is a key of TEXT_VARIANTS, and `colour` is a colour role of the theme. */
export default function AppText({ variant = 'body', colour = 'ink', style, ...textProps }) {
    const { colours } = useAppTheme();
    const textStyle = useTextStyle(variant);
    return <Text style={[textStyle, { color: colours[colour] }, style]} {...textProps} />;
}
