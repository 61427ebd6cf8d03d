import { Platform, StyleSheet } from 'react-native';
import { create } from 'twrnc';

const LIGHT_COLOURS = {
    background: '#F6F8F5',
    surface: '#FFFFFF',
    surfaceMuted: '#EAEFEA',
    line: '#DDE4DE',
    lineStrong: '#84918B',
    ink: '#17211E',
    muted: '#56635E',
    primary: '#0B6B57',
    primarySoft: '#DFF1EA',
    onPrimary: '#FFFFFF',
    header: '#0B6B57',
    headerInset: '#085545',
    onHeader: '#FFFFFF',
    onHeaderMuted: '#CDE8DF',
    accent: '#F5A524',
    accentSoft: '#FEF1D8',
    accentInk: '#7A4A00',
    onAccent: '#17211E',
    danger: '#B42318',
    dangerSoft: '#FDECEA',
    scrim: '#000000',
    onScrim: '#FFFFFF',
};

const DARK_COLOURS = {
    ...LIGHT_COLOURS,
    background: '#0F1513',
    surface: '#18211E',
    surfaceMuted: '#222E2A',
    line: '#2B3833',
    lineStrong: '#687A73',
    ink: '#E8F0EC',
    muted: '#9FB0A9',
    primary: '#5FD3B3',
    primarySoft: '#15352D',
    onPrimary: '#0F1513',
    header: '#12382F',
    headerInset: '#0C2721',
    accentSoft: '#382A10',
    accentInk: '#F9C86E',
    danger: '#FF9C92',
    dangerSoft: '#3D1C19',
};

const CATEGORY_STYLES = {
    errands: { icon: 'shopping-outline', light: '#B4530A', dark: '#F7B267' },
    laundry_cleaning: { icon: 'broom', light: '#0E7490', dark: '#67D4EC' },
    electrician: { icon: 'lightning-bolt', light: '#9A6700', dark: '#F5D061' },
    plumber: { icon: 'water-pump', light: '#1D5FD1', dark: '#8AB8FF' },
    carpenter: { icon: 'hand-saw', light: '#8A5A2B', dark: '#DDB488' },
    mechanic: { icon: 'wrench', light: '#475569', dark: '#B4C1D3' },
    painter: { icon: 'format-paint', light: '#7C3AED', dark: '#C4A9FF' },
    appliance_repair: { icon: 'washing-machine', light: '#0F766E', dark: '#6ADBCB' },
    photographer: { icon: 'camera', light: '#4338CA', dark: '#A9AFFF' },
    beautician: { icon: 'lipstick', light: '#BE185D', dark: '#FA9FC8' },
    cook: { icon: 'pot-steam', light: '#C2361C', dark: '#FFA28C' },
    driver: { icon: 'steering', light: '#3F7D14', dark: '#A9DC74' },
    other: { icon: 'shape-outline', light: '#86408F', dark: '#DDA6E4' },
};

/** Registered font names, by script and weight. */
const FONT_FAMILIES = {
    latinAndDevanagari: { regular: 'Poppins_400Regular', semibold: 'Poppins_600SemiBold' },
    telugu: { regular: 'NotoSansTelugu_400Regular', semibold: 'NotoSansTelugu_600SemiBold' },
};

const TEXT_VARIANTS = {
    display: { fontSize: 30, weight: 'semibold' },
    title: { fontSize: 22, weight: 'semibold' },
    heading: { fontSize: 17, weight: 'semibold' },
    strong: { fontSize: 15, weight: 'semibold' },
    body: { fontSize: 15, weight: 'regular' },
    label: { fontSize: 13, weight: 'semibold' },
    caption: { fontSize: 13, weight: 'regular' },
    micro: { fontSize: 11, weight: 'semibold' },
};

export const TEXT_SCALE_RANGE = { min: 0.9, max: 1.3, step: 0.1 };

// Devanagari and Telugu stack vowel marks above and below the line.
const LINE_HEIGHT_RATIOS = { en: 1.5, hi: 1.65, te: 1.7 };
// Noto Sans Telugu has a deep descent, which leaves its letters high in the line.
const TOP_OFFSET_RATIOS = { en: 0, hi: 0, te: 0.13 };

function getFontFamily(language, weight) {
    const { latinAndDevanagari, telugu } = FONT_FAMILIES;
    const families =
        language === 'te' ? [telugu, latinAndDevanagari] : [latinAndDevanagari, telugu];
    const fontNames = families.map((family) => family[weight]);
    // A phone takes one family and falls back to its system fonts for other scripts.
    return Platform.OS === 'web' ? [...fontNames, 'sans-serif'].join(', ') : fontNames[0];
}

function createTextStyles(language, textScale) {
    const entries = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
        const fontSize = variant.fontSize * textScale;
        const style = {
            fontFamily: getFontFamily(language, variant.weight),
            fontSize,
            lineHeight: Math.round(fontSize * LINE_HEIGHT_RATIOS[language]),
            top: Math.round(fontSize * TOP_OFFSET_RATIOS[language]),
        };
        return [name, style];
    });
    return StyleSheet.create(Object.fromEntries(entries));
}

// twrnc caches each class string, so each colour scheme has its own instance.
function createPalette(scheme) {
    const isDark = scheme === 'dark';
    const colours = isDark ? DARK_COLOURS : LIGHT_COLOURS;
    return {
        isDark,
        colours,
        tw: create({
            theme: {
                colors: colours,
                extend: { maxWidth: { app: '480px' } },
            },
        }),
        getCategoryStyle: (category) => ({
            icon: CATEGORY_STYLES[category].icon,
            tint: CATEGORY_STYLES[category][scheme],
        }),
    };
}

const palettes = {};

/** `scheme` is 'light' or 'dark'. Resolving a twrnc config is slow, so each is resolved once. */
export function getTheme(scheme, language, textScale) {
    palettes[scheme] ??= createPalette(scheme);
    return { ...palettes[scheme], textStyles: createTextStyles(language, textScale) };
}
