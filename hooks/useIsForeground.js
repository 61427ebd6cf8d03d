import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

export default function useIsForeground() {
    return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
