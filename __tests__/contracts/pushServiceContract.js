const PUSH = {
    title: 'Sameep',
    body: '“A/C & पंखा” కోసం ₹800',
    collapseKey: 'chat_task1_user2',
    data: { userId: 'user1', link: 'chat/task1/user2' },
};

/**
 * `devices` is `{ createToken(), revokeToken(token), listPushes(token) }`: it registers a device,
 * unregisters it, and returns the pushes that it has received, oldest first.
 */
function describePushServiceContract(push, devices) {
    test('delivers the text, collapse key and data to each token', async () => {
        const tokens = [await devices.createToken(), await devices.createToken()];
        expect(await push.send({ ...PUSH, tokens })).toEqual({ deadTokens: [] });
        for (const token of tokens) {
            expect(await devices.listPushes(token)).toMatchObject([PUSH]);
        }
    });

    test('delivers nothing to another token', async () => {
        const otherToken = await devices.createToken();
        await push.send({ ...PUSH, tokens: [await devices.createToken()] });
        expect(await devices.listPushes(otherToken)).toEqual([]);
    });

    test('delivers the later of two pushes with one collapse key', async () => {
        const token = await devices.createToken();
        await push.send({ ...PUSH, tokens: [token] });
        await push.send({ ...PUSH, tokens: [token], body: 'Later' });
        expect((await devices.listPushes(token)).at(-1).body).toBe('Later');
    });

    test('reports a revoked token as dead and delivers to the rest', async () => {
        const [deadToken, liveToken] = [await devices.createToken(), await devices.createToken()];
        await devices.revokeToken(deadToken);
        expect(await push.send({ ...PUSH, tokens: [deadToken, liveToken] })).toEqual({
            deadTokens: [deadToken],
        });
        expect(await devices.listPushes(deadToken)).toEqual([]);
        expect(await devices.listPushes(liveToken)).toHaveLength(1);
    });
}

module.exports = { describePushServiceContract };
