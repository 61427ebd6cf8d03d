import { getStateFromPath } from '@react-navigation/native';
import { getLaunchLink, listLinkPrefixes } from '../helpers/links';
import { getSessionStatus, useSession } from '../stores/session';
import { STACK_ROUTES } from './routes';

// Drops the punctuation that a chat app can append to a link, and any path separator.
function parseId(text) {
    return text.match(/^\w+/)?.[0] ?? 'unknown';
}

function getScreenConfig(path) {
    const parameterNames = Array.from(path.matchAll(/:(\w+)/g), ([, name]) => name);
    return { path, parse: Object.fromEntries(parameterNames.map((name) => [name, parseId])) };
}

export function createLinkingOptions() {
    const stackScreens = Object.entries(STACK_ROUTES)
        .filter(([, { path }]) => path)
        .map(([name, { path }]) => [name, getScreenConfig(path)]);
    return {
        prefixes: listLinkPrefixes(),
        // The default drops the link if a slow phone takes over 150 ms to report it.
        getInitialURL: getLaunchLink,
        config: {
            // Puts the tabs under a linked screen, so that Back goes Home.
            initialRouteName: 'Tabs',
            screens: {
                Tabs: {
                    screens: { Home: '', Browse: 'browse', Chats: 'chats', Profile: 'profile' },
                },
                ...Object.fromEntries(stackScreens),
            },
        },
        // Until the session is ready, stores/pendingLinks keeps the link instead.
        getStateFromPath: (path, config) =>
            getSessionStatus(useSession.getState()) === 'ready'
                ? getStateFromPath(path, config)
                : undefined,
    };
}
