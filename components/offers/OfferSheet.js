import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOfferForm from '../../hooks/useOfferForm';
import TextField from '../forms/TextField';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Sheet from '../ui/Sheet';

/** Makes an offer on `task`, or edits `pendingOffer` if there is one when the sheet opens. */
export default function OfferSheet({ task, pendingOffer, onClose }) {
    const { t } = useTranslation();
    const [editedOffer, setEditedOffer] = useState(pendingOffer);
    const { control, submit, isSaving, submitError } = useOfferForm({
        task,
        editedOffer,
        onSaved: onClose,
    });
    // The helper's other device, or a request whose reply was lost, made an offer meanwhile.
    const isDuplicate = submitError?.reason === 'offerExists';
    return (
        <Sheet title={t(editedOffer ? 'offers.edit' : 'offers.make')} onClose={onClose}>
            <TextField
                control={control}
                name="amountPaise"
                label={t('offers.amount')}
                hint={t(task.negotiable ? 'offers.keepAll' : 'offers.fixedHint')}
                prefix="₹"
                variant="heading"
                inputMode="decimal"
                readOnly={!task.negotiable}
            />
            <TextField
                control={control}
                name="message"
                label={t('offers.message')}
                isOptional
                multiline
            />
            {!isDuplicate && <ErrorBanner error={submitError} />}
            {isDuplicate && !editedOffer && (
                <Banner
                    message={t('errors.offerExists')}
                    action={{
                        label: t('offers.edit'),
                        onPress: () => setEditedOffer(pendingOffer),
                    }}
                />
            )}
            <Button label={t('offers.send')} isLoading={isSaving} onPress={submit} />
        </Sheet>
    );
}
