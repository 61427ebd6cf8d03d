import { lightFormat } from 'date-fns/lightFormat';
import { View } from 'react-native';

const INPUT_STYLE = {
    position: 'absolute',
    inset: 0,
    width: '100%',
    height: '100%',
    boxSizing: 'border-box',
    opacity: 0,
    cursor: 'pointer',
};

function toInputValue(timeMs) {
    return lightFormat(timeMs, "yyyy-MM-dd'T'HH:mm");
}

// datetimepicker has no web implementation, so a transparent input lies over `children`.
export default function DateTimeButton({
    label,
    timeMs,
    minTimeMs,
    maxTimeMs,
    onChange,
    children,
}) {
    return (
        <View>
            {children}
            <input
                type="datetime-local"
                aria-label={label}
                value={toInputValue(timeMs)}
                min={toInputValue(minTimeMs)}
                max={toInputValue(maxTimeMs)}
                onClick={({ target }) => target.showPicker()}
                onChange={({ target }) =>
                    target.value && onChange(new Date(target.value).getTime())
                }
                style={INPUT_STYLE}
            />
        </View>
    );
}
