import { use, useImperativeHandle, useRef } from 'react';
import { useController } from 'react-hook-form';
import FieldFrame from './FieldFrame';
import { FormScrollContext } from './FormBody';

/** A form field that is not a text input, as a direct child of FormBody. */
export default function Field({ control, name, children, ...frameProps }) {
    const {
        field: { ref, value, onChange },
        fieldState: { error },
    } = useController({ control, name });
    const scrollRef = use(FormScrollContext);
    const offsetRef = useRef(0);
    // react-hook-form calls focus() on the first invalid field.
    useImperativeHandle(ref, () => ({
        focus: () => scrollRef?.current.scrollTo({ y: offsetRef.current }),
    }));
    return (
        <FieldFrame
            error={error}
            onLayout={({ nativeEvent }) => {
                offsetRef.current = nativeEvent.layout.y;
            }}
            {...frameProps}
        >
            {children({ value, onChange })}
        </FieldFrame>
    );
}
