import { create } from 'zustand';

export const useConnection = create(() => ({ isConnected: true, isServerReachable: true }));

export function isOffline({ isConnected, isServerReachable }) {
    return !isConnected || !isServerReachable;
}

export function useIsOffline() {
    return useConnection(isOffline);
}
