// Screens load lazily, so each persisted store is imported here to be hydrated before the first
// render and reset at sign-out.
import './draft';
import './jobContacts';
import './pendingLinks';
import './savedData';
import './session';
import './settings';
import './viewPreferences';

export { waitForHydration } from './persistedStore';
