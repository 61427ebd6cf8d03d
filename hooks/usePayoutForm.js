import { useState } from 'react';
import { payoutDetailsSchema } from '../functions/domain/payoutDetails';
import { savePayoutDetails, sendPayoutCode } from '../helpers/ledger';
import { useSession } from '../stores/session';
import useCodeForm from './useCodeForm';
import useSchemaForm from './useSchemaForm';

/** The payout details form. Replacing saved details adds a second step for a one-time code. */
export default function usePayoutForm(onSaved) {
    const { profile, account } = useSession();
    // Fixed at mount, so that a retry after a lost reply is not a replacement of its own save.
    const [isReplacement] = useState(Boolean(account.payoutAccountId));
    const [unconfirmedDetails, setUnconfirmedDetails] = useState(null);

    async function saveDetails(details, code) {
        await savePayoutDetails(details, code);
        onSaved();
    }

    const detailsForm = useSchemaForm({
        schema: payoutDetailsSchema,
        defaultValues: {
            method: 'upi',
            holderName: profile.name,
            upiId: '',
            accountNumber: '',
            ifsc: '',
        },
        async onSubmit(details) {
            if (isReplacement) {
                await sendPayoutCode();
                setUnconfirmedDetails(details);
            } else {
                await saveDetails(details, null);
            }
        },
    });
    const codeForm = useCodeForm((code) => saveDetails(unconfirmedDetails, code));

    return {
        detailsForm,
        codeForm,
        isReplacement,
        needsCode: Boolean(unconfirmedDetails),
        editDetails: () => setUnconfirmedDetails(null),
    };
}
