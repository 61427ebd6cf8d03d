import { useColorScheme } from 'react-native';
import { useSettings } from '../stores/settings';
import { THEMES } from '../theme';

export default function useAppTheme() {
    const systemScheme = useColorScheme();
    const chosenScheme = useSettings((settings) => settings.colourScheme);
    return THEMES[chosenScheme] ?? THEMES[systemScheme] ?? THEMES.light;
}
