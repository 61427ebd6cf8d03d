import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import TextBox from './TextBox';

export default function TextField({
    control,
    name,
    label,
    isOptional,
    hint,
    onChangeText,
    ...inputProps
}) {
    const {
        field: { ref, value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name });
    return (
        <FieldFrame label={label} isOptional={isOptional} hint={hint} error={error}>
            <TextBox
                ref={ref}
                label={label}
                value={value}
                isInvalid={Boolean(error)}
                onBlur={onBlur}
                onChangeText={(text) => {
                    onChange(text);
                    onChangeText?.(text);
                }}
                {...inputProps}
            />
        </FieldFrame>
    );
}
