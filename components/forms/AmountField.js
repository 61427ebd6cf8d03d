import { useController } from 'react-hook-form';
import {
    formatRupees,
    listNearbyAmounts,
    parseRupees,
    toAmountText,
} from '../../functions/domain/money';
import ChipGroup from './ChipGroup';
import TextField from './TextField';

/** A rupee field. With `basePaise`, it also has one-tap amounts around that sum. */
export default function AmountField({ control, name, basePaise, ...fieldProps }) {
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
            {basePaise && (
                <ChipGroup
                    values={listNearbyAmounts(basePaise)}
                    value={parseRupees(value)}
                    getLabel={formatRupees}
                    onChange={(paise) => onChange(toAmountText(paise))}
                />
            )}
        </>
    );
}
