import { Appearance } from 'react-native';
import { create } from 'zustand';
import { useSettings } from '../stores/settings';
import { getTheme } from '../theme';

function getCurrentTheme() {
    const { colourScheme, language, textScale } = useSettings.getState();
    const scheme = colourScheme === 'system' ? Appearance.getColorScheme() : colourScheme;
    return getTheme(scheme === 'dark' ? 'dark' : 'light', language, textScale);
}

// Nearly every component reads the theme, so they share one subscription to its inputs.
const useAppTheme = create(getCurrentTheme);

function refreshTheme() {
    useAppTheme.setState(getCurrentTheme(), true);
}

useSettings.subscribe(refreshTheme);
Appearance.addChangeListener(refreshTheme);

export default useAppTheme;
