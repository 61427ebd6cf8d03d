import { useState } from 'react';
import { getCheckoutTotals } from '../functions/domain/money';
import { getPaymentOutcome } from '../functions/domain/paymentOutcome';
import { payOrder } from '../helpers/checkout';
import { getPaymentSource } from '../helpers/ledger';
import { useAccount } from '../stores/session';
import useAction from './useAction';
import useDocument from './useDocument';

/** `terms` is { taskId, helperId, amountPaise, extraId? }, which the server must match. */
export default function useCheckout(task, terms) {
    const { credits } = useAccount();
    const [useCredit, setUseCredit] = useState(false);
    const [result, setResult] = useState(null);
    const {
        run: pay,
        isRunning,
        error,
    } = useAction(async () => {
        setResult(null);
        setResult(await payOrder({ ...terms, useCredit }));
    });
    // A pending payment resolves later, through the webhook or the scheduled job.
    const { data: payment } = useDocument(result && getPaymentSource(result.paymentId));

    return {
        totals: getCheckoutTotals(
            terms.amountPaise,
            useCredit,
            terms.extraId ? task.agreedPaise : 0,
        ),
        credits,
        useCredit,
        setUseCredit,
        pay,
        isPaying: isRunning,
        error,
        payment,
        outcome: payment ? getPaymentOutcome(payment) : result?.outcome,
    };
}
