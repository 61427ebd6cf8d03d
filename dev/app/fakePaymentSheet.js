import { create } from 'zustand';

/** `request` is `{ order, close }` while the sheet is open; TestCardSheet draws it. */
export const usePaymentRequest = create(() => ({ request: null }));

export const fakePaymentSheet = {
    open(order) {
        return new Promise((resolve) => {
            function close() {
                usePaymentRequest.setState({ request: null });
                resolve();
            }
            usePaymentRequest.setState({ request: { order, close } });
        });
    },
};
