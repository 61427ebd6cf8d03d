import { createServiceRegistry } from '../functions/domain/serviceRegistry';

/** The entry provides: clock, config, firebase, mediaStore, paymentSheet and placeSearch. */
export const { getService, provideServices } = createServiceRegistry();
