import { i18n } from './i18n';

/** Returns '' while `profile` is not loaded. */
export function getDisplayName(profile) {
    if (!profile) {
        return '';
    }
    return profile.deleted
        ? i18n.t('people.deletedUser')
        : profile.name || i18n.t('people.newUser');
}
