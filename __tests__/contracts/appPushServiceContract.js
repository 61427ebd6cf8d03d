const NOTIFICATION = { userId: 'asha', link: 'task/first' };

/**
 * Declares the tests that every PushService of the app must pass. The second argument acts as the
 * phone: it answers the permission prompt, taps a notification, or launches the app from one.
 */
function describeAppPushServiceContract(
    pushService,
    { setPermission, tapNotification, setLaunchNotification, waitForDelivery },
) {
    async function fetchToken(isGranted) {
        setPermission(isGranted);
        await pushService.requestPermission();
        return pushService.getToken();
    }

    test('getToken returns null without the permission', async () => {
        expect(await fetchToken(false)).toBeNull();
    });

    test('getToken returns the same token each time', async () => {
        const token = await fetchToken(true);
        expect(token).toEqual(expect.any(String));
        expect(await pushService.getToken()).toBe(token);
    });

    test('getToken returns a new token after deleteToken', async () => {
        const token = await fetchToken(true);
        await pushService.deleteToken();
        expect([token, null]).not.toContain(await pushService.getToken());
    });

    test('listenToTaps reports a tap', async () => {
        const onTap = jest.fn();
        const unsubscribe = pushService.listenToTaps(onTap);
        await tapNotification(NOTIFICATION);
        unsubscribe();
        expect(onTap.mock.calls).toEqual([[NOTIFICATION]]);
    });

    test('listenToTaps reports the tap that launched the app', async () => {
        const onTap = jest.fn();
        setLaunchNotification(NOTIFICATION);
        const unsubscribe = pushService.listenToTaps(onTap);
        await waitForDelivery();
        unsubscribe();
        expect(onTap.mock.calls).toEqual([[NOTIFICATION]]);
    });

    test('listenToTaps reports nothing after unsubscribe', async () => {
        const onTap = jest.fn();
        pushService.listenToTaps(onTap)();
        await tapNotification(NOTIFICATION);
        expect(onTap).not.toHaveBeenCalled();
    });
}

module.exports = { describeAppPushServiceContract };
