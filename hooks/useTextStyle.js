import { Platform } from 'react-native';
import { useSettings } from '../stores/settings';
import { FONT_FAMILIES, TEXT_VARIANTS } from '../theme';

// Devanagari and Telugu stack vowel marks above and below the line.
const LINE_HEIGHT_RATIOS = { en: 1.5, hi: 1.65, te: 1.7 };

export default function useTextStyle(variant) {
    const { language, textScale } = useSettings();
    const { fontSize, weight } = TEXT_VARIANTS[variant];
    const { latinAndDevanagari, telugu } = FONT_FAMILIES;
    const families =
        language === 'te' ? [telugu, latinAndDevanagari] : [latinAndDevanagari, telugu];
    const fontNames = families.map((family) => family[weight]);
    return {
        // A phone takes one family and falls back to its system fonts for other scripts.
        fontFamily: Platform.OS === 'web' ? [...fontNames, 'sans-serif'].join(', ') : fontNames[0],
        fontSize: fontSize * textScale,
        lineHeight: Math.round(fontSize * textScale * LINE_HEIGHT_RATIOS[language]),
    };
}
