import { useColorScheme } from 'react-native';
import { useSettings } from '../stores/settings';
import { getTheme } from '../theme';

export default function useAppTheme() {
    const systemScheme = useColorScheme();
    const chosenScheme = useSettings((settings) => settings.colourScheme);
    const scheme = chosenScheme === 'system' ? systemScheme : chosenScheme;
    return getTheme(scheme === 'dark' ? 'dark' : 'light');
}
