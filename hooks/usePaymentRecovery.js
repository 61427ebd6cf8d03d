import { useEffect } from 'react';
import { checkLiveOrders } from '../helpers/checkout';
import { useIsOffline } from '../stores/connection';
import { useUserId } from '../stores/session';
import useForegroundEffect from './useForegroundEffect';

// If this check fails, the webhook or the scheduled job settles the order.
function recoverPayments(userId) {
    checkLiveOrders(userId).catch(() => {});
}

/** Checks open orders at launch, on reconnection, and on return from another app. */
export default function usePaymentRecovery() {
    const userId = useUserId();
    const isOffline = useIsOffline();
    useEffect(() => {
        if (!isOffline) {
            recoverPayments(userId);
        }
    }, [userId, isOffline]);
    // NetInfo can still report offline on return from a UPI app, so this check is unconditional.
    useForegroundEffect(() => recoverPayments(userId));
}
