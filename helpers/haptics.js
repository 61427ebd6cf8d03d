import * as Haptics from 'expo-haptics';

export function playSelectionHaptic() {
    Haptics.selectionAsync();
}

export function playSuccessHaptic() {
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
