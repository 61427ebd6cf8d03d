import { useTranslation } from 'react-i18next';
import { toAmountText } from '../functions/domain/money';
import { offerFormSchema } from '../functions/domain/offerSchema';
import { playSuccessHaptic } from '../helpers/haptics';
import { saveOffer } from '../helpers/offers';
import { useUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import useSchemaForm from './useSchemaForm';

/** `editedOffer` is the pending offer to change, or null for a new offer. */
export default function useOfferForm({ task, editedOffer, onSaved }) {
    const { t } = useTranslation();
    const helperId = useUserId();
    return useSchemaForm({
        schema: offerFormSchema,
        defaultValues: {
            amountPaise: toAmountText(editedOffer?.amountPaise ?? task.budgetPaise),
            message: editedOffer?.message ?? '',
        },
        async onSubmit(fields) {
            await saveOffer({ task, helperId, isEdit: Boolean(editedOffer) }, fields);
            playSuccessHaptic();
            showToast(t('offers.sent'));
            onSaved();
        },
    });
}
