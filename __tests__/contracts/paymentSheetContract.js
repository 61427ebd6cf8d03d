/**
 * Declares the tests that every PaymentSheet must pass. `createOrder()` returns an order of the
 * processor, and the other functions act as the user.
 */
function describePaymentSheetContract(
    paymentSheet,
    { createOrder, waitForSheet, payInSheet, dismissSheet },
) {
    async function openSheet() {
        const onSettled = jest.fn();
        paymentSheet.open(await createOrder()).then(onSettled, onSettled);
        await waitForSheet();
        return onSettled;
    }

    test('open stays pending while the sheet is shown', async () => {
        expect(await openSheet()).not.toHaveBeenCalled();
        await dismissSheet();
    });

    test('open settles after a payment', async () => {
        const onSettled = await openSheet();
        await payInSheet();
        expect(onSettled).toHaveBeenCalled();
    });

    test('open settles after a dismissal', async () => {
        const onSettled = await openSheet();
        await dismissSheet();
        expect(onSettled).toHaveBeenCalled();
    });
}

module.exports = { describePaymentSheetContract };
