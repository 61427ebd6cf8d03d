const { createRandomId } = require('../../functions/runtime/randomId');
const { PaymentError } = require('../../functions/services/payments');

const AMOUNT_PAISE = 102435;
const CUSTOMER = { id: 'customer1', phone: '+918123456789' };

/**
 * Declares the tests that every PaymentService must pass. `sandbox` drives the processor's side:
 *
 * payeeDetails: { upi, bank, invalid }, each matching payoutDetailsSchema
 * submitAttempt(order, outcome)   pays `order` with outcome 'paid', 'failed' or 'pending'
 * getWebhook(subject)             a signed request about { orderId } or { transferReference }
 */
function describePaymentServiceContract(payments, sandbox) {
    async function createOrder(reference = createRandomId()) {
        const order = await payments.createOrder({
            reference,
            amountPaise: AMOUNT_PAISE,
            customer: CUSTOMER,
        });
        return { ...order, amountPaise: AMOUNT_PAISE };
    }

    function savePayee(details, reference = createRandomId()) {
        return payments.savePayee({ reference, customer: CUSTOMER, details });
    }

    async function createRefundParameters() {
        const order = await createOrder();
        await sandbox.submitAttempt(order, 'paid');
        const { attempts } = await payments.getOrder({ orderId: order.orderId });
        return {
            reference: createRandomId(),
            orderId: order.orderId,
            paymentId: attempts[0].id,
            amountPaise: AMOUNT_PAISE,
        };
    }

    async function createPayoutParameters() {
        const { payeeId } = await savePayee(sandbox.payeeDetails.upi);
        return { reference: createRandomId(), payeeId, amountPaise: AMOUNT_PAISE };
    }

    async function expectRejection(response) {
        await expect(response).rejects.toBeInstanceOf(PaymentError);
        await expect(response).rejects.toHaveProperty('kind', 'rejected');
    }

    describe('orders', () => {
        test('createOrder returns what the payment sheet needs', async () => {
            expect(await createOrder()).toMatchObject({
                orderId: expect.any(String),
                sheetToken: expect.any(String),
            });
        });

        test('a repeated reference returns the same order', async () => {
            const reference = createRandomId();
            expect((await createOrder(reference)).orderId).toBe(
                (await createOrder(reference)).orderId,
            );
        });

        test('a new order has no attempts', async () => {
            const { orderId } = await createOrder();
            expect(await payments.getOrder({ orderId })).toEqual({ attempts: [] });
        });

        test.each(['paid', 'pending'])(
            'getOrder lists a failed and a %s attempt',
            async (status) => {
                const order = await createOrder();
                await sandbox.submitAttempt(order, 'failed');
                await sandbox.submitAttempt(order, status);
                const { attempts } = await payments.getOrder({ orderId: order.orderId });
                expect(
                    attempts.toSorted((first, second) => first.status.localeCompare(second.status)),
                ).toEqual([
                    { id: expect.any(String), amountPaise: AMOUNT_PAISE, status: 'failed' },
                    { id: expect.any(String), amountPaise: AMOUNT_PAISE, status },
                ]);
            },
        );

        test('getOrder rejects an unknown order', async () => {
            await expectRejection(payments.getOrder({ orderId: 'order_unknown' }));
        });
    });

    describe('savePayee', () => {
        test.each(['upi', 'bank'])(
            'returns the same %s payee for a repeated reference',
            async (method) => {
                const reference = createRandomId();
                const payee = await savePayee(sandbox.payeeDetails[method], reference);
                expect(payee).toEqual({ payeeId: expect.any(String) });
                expect(await savePayee(sandbox.payeeDetails[method], reference)).toEqual(payee);
            },
        );

        test('rejects an account that does not exist', async () => {
            await expectRejection(savePayee(sandbox.payeeDetails.invalid));
        });
    });

    describe.each([
        { kind: 'payout', methodName: 'payOut', createParameters: createPayoutParameters },
        { kind: 'refund', methodName: 'refund', createParameters: createRefundParameters },
    ])('$methodName', ({ kind, methodName, createParameters }) => {
        let parameters;
        let transferId;
        beforeEach(async () => {
            parameters = await createParameters();
            ({ transferId } = await payments[methodName](parameters));
        });

        test('returns the same transfer for a repeated reference', async () => {
            expect(await payments[methodName](parameters)).toMatchObject({ transferId });
        });

        test('creates a transfer that getTransfer finds', async () => {
            const { reference, orderId } = parameters;
            expect(await payments.getTransfer({ kind, reference, transferId, orderId })).toEqual({
                transferId,
                status: expect.stringMatching(/^(pending|arrived)$/),
            });
        });

        test('causes a webhook that names the reference', async () => {
            const subject = { transferReference: parameters.reference };
            expect(await payments.readWebhook(await sandbox.getWebhook(subject))).toEqual(subject);
        });
    });

    test('a refunded attempt stays paid', async () => {
        const parameters = await createRefundParameters();
        await payments.refund(parameters);
        expect((await payments.getOrder({ orderId: parameters.orderId })).attempts).toMatchObject([
            { status: 'paid' },
        ]);
    });

    test('refund rejects more than was paid', async () => {
        await expectRejection(
            payments.refund({ ...(await createRefundParameters()), amountPaise: AMOUNT_PAISE + 1 }),
        );
    });

    test('getTransfer rejects an unknown transfer', async () => {
        await expectRejection(
            payments.getTransfer({
                kind: 'payout',
                reference: createRandomId(),
                transferId: 'unknown',
            }),
        );
    });

    describe('readWebhook', () => {
        test('names the order of a payment', async () => {
            const { orderId } = await createRefundParameters();
            expect(await payments.readWebhook(await sandbox.getWebhook({ orderId }))).toEqual({
                orderId,
            });
        });

        test.each([
            ['a changed body', { rawBody: Buffer.from('{}') }],
            ['a missing signature', { headers: {} }],
        ])('rejects %s', async (_, changes) => {
            const { orderId } = await createRefundParameters();
            await expectRejection(
                payments.readWebhook({ ...(await sandbox.getWebhook({ orderId })), ...changes }),
            );
        });
    });
}

module.exports = { describePaymentServiceContract };
