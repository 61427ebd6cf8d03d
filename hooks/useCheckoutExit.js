import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { playSuccessHaptic } from '../helpers/haptics';

/** Leaves a checkout for its job once `isSettled`, whichever path settled the order. */
export default function useCheckoutExit(taskId, isSettled) {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    useEffect(() => {
        if (isSettled && isFocused) {
            playSuccessHaptic();
            navigation.popTo('ActiveTask', { taskId });
        }
    }, [isSettled, isFocused, navigation, taskId]);
}
