import Constants from 'expo-constants';
import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFunctionsEmulator } from 'firebase/functions';
import { createFirebaseClient } from '../../services/firebase';
import { LOOPBACK_HOST, PORTS, PROJECT_ID } from '../endpoints';

// The emulators run on the machine that served this bundle.
const bundleHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location?.hostname;
export const EMULATOR_HOST = bundleHost && bundleHost !== 'localhost' ? bundleHost : LOOPBACK_HOST;

export function createEmulatorClient() {
    const client = createFirebaseClient({ apiKey: 'emulator', projectId: PROJECT_ID });
    connectAuthEmulator(client.auth, `http://${EMULATOR_HOST}:${PORTS.auth}`, {
        disableWarnings: true,
    });
    connectFirestoreEmulator(client.database, EMULATOR_HOST, PORTS.firestore);
    connectFunctionsEmulator(client.functions, EMULATOR_HOST, PORTS.functions);
    return client;
}
