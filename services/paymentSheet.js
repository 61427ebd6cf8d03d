import { createUnconnectedService } from '../functions/domain/serviceRegistry';

/**
 * PaymentSheet: the payment processor's own checkout.
 *
 * open({ orderId, sheetToken, amountPaise }) -> Promise
 *     Settles when the sheet has closed. Its result is only a hint: the server reads the order.
 */
export const unconnectedPaymentSheet = createUnconnectedService('payments', ['open']);
