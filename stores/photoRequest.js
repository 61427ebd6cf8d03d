import { createUserStore } from './persistedStore';

/** The screen that last opened the camera or gallery, saved because Android can kill the app then. */
export const usePhotoRequest = createUserStore('photoRequest', { screenId: '' });
