import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';
import { FUNCTIONS_REGION } from '../functions/domain/region';
import { authPersistence } from './authPersistence';

export function createFirebaseClient(options) {
    const app = initializeApp(options);
    return {
        auth: initializeAuth(app, { persistence: authPersistence }),
        database: getFirestore(app),
        functions: getFunctions(app, FUNCTIONS_REGION),
    };
}
