import { useEffect, useState } from 'react';
import { SECOND_MS } from '../functions/domain/durations';

/** Counts down from `durationSecs` to zero, starting on mount. */
export default function useCountdown(durationSecs) {
    const [remainingSecs, setRemainingSecs] = useState(durationSecs);
    useEffect(() => {
        if (remainingSecs === 0) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setRemainingSecs(remainingSecs - 1), SECOND_MS);
        return () => clearTimeout(timeoutId);
    }, [remainingSecs]);
    return { remainingSecs, restart: () => setRemainingSecs(durationSecs) };
}
