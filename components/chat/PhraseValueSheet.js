import { useTranslation } from 'react-i18next';
import { createPhraseValueSchema } from '../../functions/domain/formSchemas';
import { PHRASES } from '../../functions/domain/phrases';
import { getNow } from '../../helpers/dates';
import { formatPhrase } from '../../helpers/messageText';
import useSchemaForm from '../../hooks/useSchemaForm';
import AmountField from '../forms/AmountField';
import Field from '../forms/Field';
import TimeInput from '../forms/TimeInput';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

/** Asks for the amount or time of a phrase, then calls `onSend({ phraseKey, phraseValue })`. */
export default function PhraseValueSheet({
    phraseKey,
    title = formatPhrase(phraseKey),
    suggestedAmounts,
    onSend,
    onClose,
}) {
    const { t } = useTranslation();
    const { valueType } = PHRASES[phraseKey];
    const { control, submit } = useSchemaForm({
        schema: createPhraseValueSchema(valueType, getNow),
        defaultValues: { phraseValue: valueType === 'amount' ? '' : null },
        onSubmit({ phraseValue }) {
            onClose();
            onSend({ phraseKey, phraseValue });
        },
    });
    return (
        <Sheet title={title} onClose={onClose}>
            {valueType === 'amount' ? (
                <AmountField
                    control={control}
                    name="phraseValue"
                    label={t('common.amount')}
                    suggestedAmounts={suggestedAmounts}
                />
            ) : (
                <Field control={control} name="phraseValue" label={t('common.time')}>
                    {(field) => <TimeInput {...field} />}
                </Field>
            )}
            <Button label={t('chat.send')} onPress={submit} />
        </Sheet>
    );
}
