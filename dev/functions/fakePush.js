const {
    getCollection,
    getRecord,
    getRef,
    listRecords,
} = require('../../functions/runtime/database');

/** Creates a fake PushService that stores each push until the app's fake takes it. */
function createFakePush() {
    const getQueue = (token) => getCollection('fakeDevices', token, 'pushes');

    async function isRevoked(token) {
        return Boolean((await getRecord(getRef('fakeDevices', token)))?.isRevoked);
    }

    return {
        async send({ tokens, ...push }) {
            const deadTokens = [];
            for (const token of tokens) {
                if (await isRevoked(token)) {
                    deadTokens.push(token);
                } else {
                    await getQueue(token).add({ ...push, sentAtMs: Date.now() });
                }
            }
            return { deadTokens };
        },
        /** Returns and removes the pushes that wait for `token`, oldest first. */
        async takePushes({ token }) {
            const pushes = await listRecords(getQueue(token).orderBy('sentAtMs'));
            await Promise.all(pushes.map(({ id }) => getQueue(token).doc(id).delete()));
            return pushes;
        },
        async revokeToken({ token }) {
            await getRef('fakeDevices', token).set({ isRevoked: true });
        },
    };
}

module.exports = { createFakePush };
