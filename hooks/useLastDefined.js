import { useState } from 'react';

/** Returns `value`, or the last defined one while it is undefined. Prevents flicker on reload. */
export default function useLastDefined(value) {
    const [lastValue, setLastValue] = useState(value);
    if (value !== undefined && value !== lastValue) {
        setLastValue(value);
    }
    return value ?? lastValue;
}
