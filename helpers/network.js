import { addEventListener, configure } from '@react-native-community/netinfo';
import { disableNetwork, enableNetwork } from 'firebase/firestore';
import { getService } from '../services';

/** Reports whether the device has a connection. An unknown state counts as connected. */
export function listenToConnection(onChange) {
    // Firestore's own stream shows reachability, so NetInfo need not poll a third-party URL.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => onChange(isConnected !== false));
}

/** Skips the rest of Firestore's reconnection backoff, which can last a minute. */
export async function reconnectDatabase() {
    const { database } = getService('firebase');
    await disableNetwork(database);
    await enableNetwork(database);
}
