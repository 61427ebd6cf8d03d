import { useMemo } from 'react';

/** Returns a copy of the serialisable `value` whose identity changes only with its content. */
export default function useStableValue(value) {
    const json = JSON.stringify(value ?? null);
    return useMemo(() => JSON.parse(json), [json]);
}
