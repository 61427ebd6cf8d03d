import { createServiceRegistry } from '../functions/domain/serviceRegistry';

/** The entry provides `clock`, `config`, `firebase` and the interfaces in this directory. */
export const { getService, provideServices } = createServiceRegistry();
