import { create } from 'zustand';

export const useConnection = create(() => ({ isConnected: true, isServerReachable: true }));

export function useIsOffline() {
    return useConnection(
        ({ isConnected, isServerReachable }) => !isConnected || !isServerReachable,
    );
}
