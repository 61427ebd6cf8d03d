import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

const TOAST_DURATION_MS = 3000;
let timeoutId;

export const useToast = create(() => ({ message: null }));

export function showToast(message) {
    clearTimeout(timeoutId);
    useToast.setState({ message });
    AccessibilityInfo.announceForAccessibility(message);
    timeoutId = setTimeout(() => useToast.setState({ message: null }), TOAST_DURATION_MS);
}
