const { getFunctionUrl } = require('../../dev/endpoints');
const { REJECTED_UPI_ID } = require('../../dev/functions/fakePayments');
const { createWebhookRequest } = require('../../dev/functions/fakeWebhooks');
const { getCollection, listRecords } = require('../../functions/runtime/database');
const { createRandomId } = require('../../functions/runtime/randomId');
const { describeMediaServiceContract } = require('../contracts/mediaServiceContract');
const { describePaymentServiceContract } = require('../contracts/paymentServiceContract');
const { describePushServiceContract } = require('../contracts/pushServiceContract');
const {
    describeMailServiceContract,
    describeSmsServiceContract,
} = require('../contracts/senderContracts');
const { listDocuments } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');
const { setUpHttpServer } = require('./harness/setUpHttpServer');

const SCENARIO_BY_OUTCOME = { paid: 'pay', failed: 'decline', pending: 'stayPending' };
const driver = setUpBackend();
const { mail, media, payments, push, sms } = driver.services;

function createInbox(sender, recipient) {
    return { recipient, getLatestText: async () => (await sender.listSentTo(recipient))[0].text };
}

describe('the fake PaymentService', () => {
    describePaymentServiceContract(payments, {
        payeeDetails: {
            upi: { method: 'upi', holderName: 'Ravi Kumar', upiId: 'ravi@okaxis' },
            bank: {
                method: 'bank',
                holderName: 'Ravi Kumar',
                accountNumber: '123456789',
                ifsc: 'SBIN0001234',
            },
            invalid: { method: 'upi', holderName: 'Ravi Kumar', upiId: REJECTED_UPI_ID },
        },
        submitAttempt: (order, outcome) =>
            payments.submitAttempt({ ...order, scenario: SCENARIO_BY_OUTCOME[outcome] }),
        async getWebhook(subject) {
            const [{ event }] = await listRecords(
                getCollection('fakeWebhooks').where('event', '==', subject),
            );
            return createWebhookRequest(event);
        },
    });

    test('refunds twice when given two references', async () => {
        const { order } = await driver.createAssignedJob();
        const { attempts } = await payments.getOrder(order);
        await payments.refund({ ...order, paymentId: attempts[0].id, reference: 'first' });
        await payments.refund({ ...order, paymentId: attempts[0].id, reference: 'second' });
        expect(await listDocuments('fakeTransfers')).toHaveLength(2);
    });
});

describe('the fake SmsService', () => {
    describeSmsServiceContract(sms, createInbox(sms, '+918123456789'));
});

describe('the fake MailService', () => {
    describeMailServiceContract(mail, createInbox(mail, 'support@sameep.example'));
});

describe('the fake PushService', () => {
    describePushServiceContract(push, {
        createToken: createRandomId,
        revokeToken: (token) => push.revokeToken({ token }),
        listPushes: (token) => push.takePushes({ token }),
    });
});

describe('the fake MediaService', () => {
    const fetchPath = setUpHttpServer(media.app);
    const getPath = (url) => url.replace(getFunctionUrl('fakeMedia'), '');
    describeMediaServiceContract(media, {
        upload: ({ url, grant }, body) =>
            fetchPath(`${getPath(url)}?grant=${grant}`, { method: 'PUT', body }),
        download: (url) => fetchPath(getPath(url)),
    });
});
