import { Text } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import useTextStyle from '../../hooks/useTextStyle';
import { useSettings } from '../../stores/settings';

// Noto Sans Telugu has a deep descent, which leaves its letters high in the line.
const TELUGU_OFFSET_RATIO = 0.13;

/** `variant` is a key of TEXT_VARIANTS, and `colour` is a colour role of the theme. */
export default function AppText({ variant = 'body', colour = 'ink', style, ...textProps }) {
    const { colours } = useAppTheme();
    const textStyle = useTextStyle(variant);
    const isTelugu = useSettings((settings) => settings.language === 'te');
    const offsetStyle = isTelugu && { top: Math.round(textStyle.fontSize * TELUGU_OFFSET_RATIO) };
    return (
        <Text style={[textStyle, offsetStyle, { color: colours[colour] }, style]} {...textProps} />
    );
}
