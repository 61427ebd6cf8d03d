import { formatRupees } from '../functions/domain/money';
import { formatTime } from './dates';
import { i18n } from './i18n';

export function formatReceipt(payment) {
    return [
        `${i18n.t('common.appName')} · ${i18n.t('payments.receipt')}`,
        payment.taskTitle,
        formatTime(payment.paidAt, 'fullDay'),
        `${i18n.t('checkout.amount')}: ${formatRupees(payment.amountPaise)}`,
        `${i18n.t('checkout.fee')}: ${formatRupees(payment.feePaise)}`,
        `${i18n.t('checkout.total')}: ${formatRupees(payment.totalPaise)}`,
        i18n.t(`payments.statuses.${payment.status}`),
        i18n.t('payments.reference', { reference: payment.gatewayPaymentId }),
    ].join('\n');
}

/** Explains why `payment` was refunded without having bought anything. */
export function formatRefundReason(payment) {
    return i18n.t('notices:paymentReturned', {
        context: payment.refundReason,
        title: payment.taskTitle,
        amount: payment.totalPaise,
    });
}
