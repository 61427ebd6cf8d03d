import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../functions/domain/RequestError';
import { toAmountText } from '../functions/domain/money';
import { createOfferFormSchema } from '../functions/domain/offerSchema';
import { toVoiceAttachments, toVoiceFields } from '../helpers/attachments';
import { getNow } from '../helpers/dates';
import { playSuccessHaptic } from '../helpers/haptics';
import { saveOffer } from '../helpers/offers';
import { enablePush } from '../helpers/push';
import { assertCanWrite, useUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import { useIsUploading } from '../stores/uploads';
import useSchemaForm from './useSchemaForm';

/** `editedOffer` is the pending offer to change, or null for a new offer. */
export default function useOfferForm({ task, editedOffer, onSaved }) {
    const { t } = useTranslation();
    const helperId = useUserId();
    const seenRevisionRef = useRef(task.revision);
    // At module level this would load zod with Task Detail, before any form opens.
    const [schema] = useState(() => createOfferFormSchema(getNow).loose());
    const form = useSchemaForm({
        schema,
        defaultValues: {
            amountPaise: toAmountText(editedOffer?.amountPaise ?? task.budgetPaise),
            message: editedOffer?.message ?? '',
            availableAt: editedOffer?.availableAt ?? null,
            voiceNotes: toVoiceAttachments(editedOffer ?? {}),
        },
        async onSubmit({ voiceNotes, availableAt, ...fields }) {
            assertCanWrite();
            if (task.revision !== seenRevisionRef.current) {
                throw new RequestError('taskChanged');
            }
            await saveOffer(
                { task, helperId, isEdit: Boolean(editedOffer) },
                {
                    ...fields,
                    ...toVoiceFields(voiceNotes),
                    availableAt: availableAt && new Date(availableAt),
                },
            );
            playSuccessHaptic();
            showToast(t('offers.sent'));
            enablePush(helperId);
            onSaved();
        },
    });
    return {
        ...form,
        isUploading: useIsUploading(useWatch({ control: form.control, name: 'voiceNotes' })),
    };
}
