const {
    createServiceRegistry,
    createUnconnectedService,
} = require('../../../functions/domain/serviceRegistry');

test('getService returns a provided service', () => {
    const { getService, provideServices } = createServiceRegistry();
    provideServices({ clock: Date });
    expect(getService('clock')).toBe(Date);
});

test('getService names a service that was not provided', () => {
    expect(() => createServiceRegistry().getService('sms')).toThrow('"sms"');
});

test('an unconnected service rejects with a RequestError that names it', async () => {
    await expect(createUnconnectedService('sms', ['send']).send()).rejects.toMatchObject({
        name: 'RequestError',
        reason: 'serviceNotConnected',
        values: { service: 'sms' },
    });
});
