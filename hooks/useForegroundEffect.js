import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export default function useForegroundEffect(callback) {
    const handleChange = useEffectEvent((appState) => {
        if (appState === 'active') {
            callback();
        }
    });
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (appState) =>
            handleChange(appState),
        );
        return () => subscription.remove();
    }, []);
}
