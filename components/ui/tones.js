/** The background and foreground colour roles of each tone of a badge, banner or icon tile. */
export const TONES = {
    neutral: { background: 'surfaceMuted', foreground: 'muted' },
    positive: { background: 'primarySoft', foreground: 'primary' },
    attention: { background: 'accentSoft', foreground: 'accentInk' },
    danger: { background: 'dangerSoft', foreground: 'danger' },
};
