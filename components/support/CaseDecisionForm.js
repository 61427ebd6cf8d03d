import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { decisionFormSchema } from '../../functions/domain/formSchemas';
import { DECISIONS_BY_CASE_KIND } from '../../functions/domain/supportCases';
import { decideCase } from '../../helpers/support';
import useSchemaForm from '../../hooks/useSchemaForm';
import ChipGroup from '../forms/ChipGroup';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import ConfirmDialog from '../ui/ConfirmDialog';

/** The decision fields, below the facts of the case in `children`. */
export default function CaseDecisionForm({ supportCase, onDecided, children }) {
    const { t } = useTranslation();
    const [unconfirmed, setUnconfirmed] = useState(null);
    const form = useSchemaForm({
        schema: decisionFormSchema,
        defaultValues: { decision: null, text: '' },
        onSubmit: setUnconfirmed,
    });

    async function confirmDecision() {
        await decideCase(supportCase.id, unconfirmed.decision, unconfirmed.text);
        onDecided();
    }

    return (
        <FormBody form={form} submitLabel={t('support.decide')}>
            {children}
            <Field control={form.control} name="decision" label={t('support.decision')}>
                {(field) => (
                    <ChipGroup
                        values={DECISIONS_BY_CASE_KIND[supportCase.kind]}
                        getLabel={(decision) => t(`support.decisions.${decision}.label`)}
                        {...field}
                    />
                )}
            </Field>
            <TextField
                control={form.control}
                name="text"
                label={t('support.reason')}
                hint={t('support.reasonHint', { context: supportCase.queue })}
                multiline
            />
            {unconfirmed && (
                <ConfirmDialog
                    title={t(`support.decisions.${unconfirmed.decision}.label`)}
                    message={t(`support.decisions.${unconfirmed.decision}.message`, {
                        amount: supportCase.amountPaise,
                    })}
                    confirmLabel={t('common.confirm')}
                    onConfirm={confirmDecision}
                    onClose={() => setUnconfirmed(null)}
                />
            )}
        </FormBody>
    );
}
