import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { registerForPush } from '../helpers/push';
import { getService } from '../services';
import { useUserId } from '../stores/session';

/** Keeps this phone's token registered, and opens the screen of a tapped notification. */
export default function usePushSync() {
    const userId = useUserId();
    const linkTo = useLinkTo();
    const openNotification = useEffectEvent((notification) => {
        // The previous user's notifications can still be in the tray.
        if (notification.userId === userId) {
            linkTo(`/${notification.link}`);
        }
    });
    useEffect(() => {
        registerForPush(userId);
        return getService('pushService').listenToTaps((notification) =>
            openNotification(notification),
        );
    }, [userId]);
}
