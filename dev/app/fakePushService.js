import AsyncStorage from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';
import { createId } from '../../helpers/database';
import { bannerPresenter } from './bannerPresenter';
import { sendDevCommand } from './devState';

const TOKEN_KEY = 'sameepDev.pushToken';
const POLL_INTERVAL_MS = 3000;

// notifee throws on import where its native module is missing: in Expo Go and in a browser.
const presenter = NativeModules.NotifeeApiModule
    ? require('./notifeePresenter').notifeePresenter
    : bannerPresenter;

async function getToken() {
    if (!(await presenter.hasPermission())) {
        return null;
    }
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? createId();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return token;
}

async function showNewPushes() {
    const token = await AsyncStorage.getItem(TOKEN_KEY);
    // While offline, the pushes stay on the server until a later poll.
    const pushes = token ? await sendDevCommand('takePushes', { token }).catch(() => []) : [];
    pushes.forEach(presenter.show);
}

/** Polls the fake push server while the app runs, and raises each push on the device. */
export const fakePushService = {
    getToken,
    requestPermission: presenter.requestPermission,
    async deleteToken() {
        const token = await AsyncStorage.getItem(TOKEN_KEY);
        await AsyncStorage.removeItem(TOKEN_KEY);
        if (token) {
            await sendDevCommand('revokePushToken', { token });
        }
    },
    listenToTaps(onTap) {
        const intervalId = setInterval(showNewPushes, POLL_INTERVAL_MS);
        const unsubscribe = presenter.listenToTaps(onTap);
        return () => {
            clearInterval(intervalId);
            unsubscribe();
        };
    },
};
