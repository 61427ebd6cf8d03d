// Screens load lazily, so each persisted store is imported here to be hydrated before the first
// render and reset at sign-out.
import './chatDrafts';
import './draft';
import './jobContacts';
import './outbox';
import './pendingLinks';
import './photoRequest';
import './savedData';
import './session';
import './settings';
import './viewPreferences';

export { waitForHydration } from './persistedStore';
