import { useEffect } from 'react';
import { useIsOffline } from '../stores/connection';
import { flushOutbox, removeSentItems } from '../stores/outbox';
import useForegroundEffect from './useForegroundEffect';

/** Flushes the outbox at launch, on reconnection and on return to the foreground. */
export default function useOutboxSync() {
    const isOffline = useIsOffline();
    useEffect(removeSentItems, []);
    useEffect(() => {
        if (!isOffline) {
            flushOutbox();
        }
    }, [isOffline]);
    useForegroundEffect(flushOutbox);
}
