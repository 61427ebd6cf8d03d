import { useController } from 'react-hook-form';
import { formatRupees, parseRupees, toAmountText } from '../../functions/domain/money';
import ChipGroup from './ChipGroup';
import TextField from './TextField';

/** A rupee field. `suggestedAmounts` are the paise of its one-tap chips. */
export default function AmountField({ control, name, suggestedAmounts = [], ...fieldProps }) {
    const {
        field: { value, onChange },
    } = useController({ control, name });
    return (
        <>
            <TextField
                control={control}
                name={name}
                prefix="₹"
                variant="heading"
                inputMode="decimal"
                {...fieldProps}
            />
            {suggestedAmounts.length > 0 && (
                <ChipGroup
                    values={suggestedAmounts}
                    value={parseRupees(value)}
                    getLabel={formatRupees}
                    onChange={(paise) => onChange(toAmountText(paise))}
                />
            )}
        </>
    );
}
