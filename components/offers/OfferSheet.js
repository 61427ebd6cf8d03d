import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { listNearbyAmounts } from '../../functions/domain/money';
import useOfferForm from '../../hooks/useOfferForm';
import { useRecording } from '../../stores/recording';
import AmountField from '../forms/AmountField';
import DiscardDialog from '../forms/DiscardDialog';
import Field from '../forms/Field';
import TextField from '../forms/TextField';
import TimeInput from '../forms/TimeInput';
import VoiceInput from '../media/VoiceInput';
import PhoneWarning from '../safety/PhoneWarning';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import ErrorBanner from '../ui/ErrorBanner';
import Sheet from '../ui/Sheet';

/** Makes an offer on `task`, or edits `pendingOffer` if there is one when the sheet opens. */
export default function OfferSheet({ task, pendingOffer, onClose }) {
    const { t } = useTranslation();
    const [editedOffer, setEditedOffer] = useState(pendingOffer);
    const [isExpanded, setIsExpanded] = useState(
        Boolean(pendingOffer?.message || pendingOffer?.availableAt),
    );
    const { control, submit, isSaving, isUploading, submitError } = useOfferForm({
        task,
        editedOffer,
        onSaved: onClose,
    });
    const { isDirty } = useFormState({ control });
    const { isRecording } = useRecording();
    const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
    // The helper's other device made an offer meanwhile.
    const isDuplicate = submitError?.reason === 'offerExists';
    return (
        <Sheet
            title={t(editedOffer ? 'offers.edit' : 'offers.make')}
            isDraggable={!isDirty}
            onClose={isDirty ? () => setIsAskingToDiscard(true) : onClose}
        >
            <AmountField
                control={control}
                name="amountPaise"
                label={t('offers.amount')}
                hint={t(task.negotiable ? 'offers.keepAll' : 'offers.fixedHint')}
                suggestedAmounts={task.negotiable ? listNearbyAmounts(task.budgetPaise) : []}
                readOnly={!task.negotiable}
            />
            <Field control={control} name="voiceNotes" label={t('media.voiceNote')} isOptional>
                {(field) => <VoiceInput {...field} />}
            </Field>
            {isExpanded ? (
                <>
                    <TextField
                        control={control}
                        name="message"
                        label={t('offers.message')}
                        isOptional
                        multiline
                    />
                    <PhoneWarning control={control} names={['message']} />
                    <Field
                        control={control}
                        name="availableAt"
                        label={t('offers.when', { context: task.mode })}
                        isOptional
                    >
                        {(field) => <TimeInput isClearable {...field} />}
                    </Field>
                </>
            ) : (
                <Button
                    variant="text"
                    icon="plus"
                    label={t('offers.addDetails')}
                    onPress={() => setIsExpanded(true)}
                />
            )}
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
            <Button
                label={t('offers.send')}
                isLoading={isSaving || isUploading}
                disabled={isRecording}
                onPress={submit}
            />
            {isAskingToDiscard && (
                <DiscardDialog onConfirm={onClose} onClose={() => setIsAskingToDiscard(false)} />
            )}
        </Sheet>
    );
}
