import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useCopilot } from 'react-native-copilot';
import { useSettings } from '../../stores/settings';

// Lets the screen transition end, and a pending link take the focus, before the tour measures.
const START_DELAY_MS = 700;

/** Starts the first-run tour. As a hook it would render its screen again on each step. */
export default function TourStarter() {
    const { start } = useCopilot();
    const isFocused = useIsFocused();
    const hasSeenTour = useSettings((settings) => settings.hasSeenTour);
    const startTour = useEffectEvent(() => {
        useSettings.setState({ hasSeenTour: true });
        start();
    });
    useEffect(() => {
        const timeoutId =
            isFocused && !hasSeenTour ? setTimeout(() => startTour(), START_DELAY_MS) : undefined;
        return () => clearTimeout(timeoutId);
    }, [isFocused, hasSeenTour]);
    return null;
}
