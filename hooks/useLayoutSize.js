import { useState } from 'react';

/** Returns the `size` of the view that receives `onLayout`, or null before its first layout. */
export default function useLayoutSize() {
    const [size, setSize] = useState(null);

    function onLayout({ nativeEvent: { layout } }) {
        // A screen that another one covers can report an empty layout.
        if (layout.width > 0) {
            setSize({ width: layout.width, height: layout.height });
        }
    }

    return { size, onLayout };
}
