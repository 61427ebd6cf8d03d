import notifee, { AndroidImportance, AuthorizationStatus, EventType } from '@notifee/react-native';

/** Raises pushes as system notifications, in a development build. */
export const notifeePresenter = {
    requestPermission: () => notifee.requestPermission(),
    async hasPermission() {
        return (
            (await notifee.getNotificationSettings()).authorizationStatus >=
            AuthorizationStatus.AUTHORIZED
        );
    },
    async show({ collapseKey, title, body, data }) {
        const channelId = await notifee.createChannel({
            id: 'notices',
            name: 'Notifications',
            importance: AndroidImportance.HIGH,
        });
        await notifee.displayNotification({
            id: collapseKey,
            title,
            body,
            data,
            android: { channelId, pressAction: { id: 'default' } },
        });
    },
    listenToTaps(onTap) {
        async function handleEvent({ type, detail }) {
            if (type === EventType.PRESS) {
                onTap(detail.notification.data);
            }
        }
        notifee
            .getInitialNotification()
            .then((initial) => initial && onTap(initial.notification.data));
        notifee.onBackgroundEvent(handleEvent);
        return notifee.onForegroundEvent(handleEvent);
    },
};
