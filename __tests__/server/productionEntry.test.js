const { deleteApp, getApp } = require('firebase-admin/app');
const { getCallableName } = require('../../dev/backend/createBackend');
const { createDriver } = require('../../dev/backend/createDriver');
const { clearFirestore, setEmulatorEnvironment } = require('../../dev/backend/emulatorProject');
const { queueSupportMail } = require('../../functions/notices/supportMail');
const { runTransaction } = require('../../functions/runtime/database');
const { setUpLogger, takeLoggedErrors } = require('./harness/logger');
const { getWorkerProjectId } = require('./harness/projectIds');
const { listDocuments } = require('./harness/records');
const { setUpHttpServer } = require('./harness/setUpHttpServer');

// The entry initialises the Admin SDK as it loads, so the environment is set first.
setEmulatorEnvironment(getWorkerProjectId());
Object.assign(process.env, { HASH_KEY: 'test-key', SUPPORT_EMAIL: 'support@sameep.example' });
const functions = require('../../functions');

function callAction(user, action, input) {
    return functions[getCallableName(action)].run({
        auth: user && { uid: user.id },
        data: { action, input },
        rawRequest: { headers: {} },
    });
}

const driver = createDriver({ callAction, functions, services: { clock: Date } });
const fetchWebhook = setUpHttpServer(functions.paymentWebhook);

function expectUnconnected(response, service) {
    return expect(response).rejects.toMatchObject({
        code: 'unimplemented',
        details: { reason: 'serviceNotConnected', service },
    });
}

setUpLogger();
beforeEach(() => clearFirestore(getWorkerProjectId()));
afterAll(() => deleteApp(getApp()));

test('sign-in names the missing SMS service', async () => {
    await expectUnconnected(driver.signUp(), 'sms');
    expect(takeLoggedErrors()).toMatchObject([{ message: 'SMS send failed' }]);
});

test('an upload names the missing media service', async () => {
    await expectUnconnected(
        callAction(await driver.createUser(), 'createUpload', { extension: 'jpg' }),
        'media',
    );
});

test('checkout names the missing payment service', async () => {
    await expectUnconnected(
        driver.createJob(await driver.createUser(), await driver.createUser()),
        'payments',
    );
});

test('saving payout details names the missing payment service', async () => {
    await expectUnconnected(driver.savePayoutDetails(await driver.createUser()), 'payments');
});

test('a webhook is not acknowledged', async () => {
    expect((await fetchWebhook('/', { method: 'POST', body: '{}' })).status).toBe(500);
    expect(takeLoggedErrors()).toMatchObject([{ reason: 'serviceNotConnected' }]);
});

test('mail to support stays queued', async () => {
    await runTransaction((transaction) =>
        queueSupportMail(transaction, { templateKey: 'dispute', variables: {} }),
    );
    await functions.scheduledJobs.run({});
    expect(takeLoggedErrors()).toMatchObject([
        { cause: expect.stringContaining('serviceNotConnected') },
    ]);
    expect(await listDocuments('supportMail')).toMatchObject([{ sendAt: expect.any(Date) }]);
});
