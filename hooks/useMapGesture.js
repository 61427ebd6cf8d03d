import { useLayoutEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const IDENTITY = { x: 0, y: 0, scale: 1 };

/**
 * Pans and zooms the drawn layer on the UI thread, and calls `onEnd({ x, y, scale })` when the
 * fingers lift. The transform resets when `camera` changes, since the layer is then redrawn.
 */
export default function useMapGesture(camera, onEnd) {
    const transform = useSharedValue(IDENTITY);
    useLayoutEffect(() => transform.set(IDENTITY), [transform, camera]);

    const pan = Gesture.Pan()
        .averageTouches(true)
        .onChange(({ changeX, changeY }) => {
            const { x, y, scale } = transform.get();
            transform.set({ x: x + changeX, y: y + changeY, scale });
        })
        .onEnd(() => scheduleOnRN(onEnd, transform.get()));
    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange }) => {
            const { x, y, scale } = transform.get();
            transform.set({ x: x * scaleChange, y: y * scaleChange, scale: scale * scaleChange });
        })
        .onEnd(() => scheduleOnRN(onEnd, transform.get()));

    const layerStyle = useAnimatedStyle(() => {
        const { x, y, scale } = transform.get();
        return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
    });
    return { gesture: Gesture.Simultaneous(pan, pinch), layerStyle };
}
