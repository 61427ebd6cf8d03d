import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Touchable from '../ui/Touchable';

// Android has no combined dialog. Dismissing either dialog keeps the earlier value.
export default function DateTimeButton({
    label,
    timeMs,
    minTimeMs,
    maxTimeMs,
    onChange,
    children,
}) {
    function openTimeDialog(date) {
        DateTimePickerAndroid.open({
            mode: 'time',
            value: date,
            onValueChange: (event, dateAndTime) => onChange(dateAndTime.getTime()),
        });
    }

    function openDateDialog() {
        DateTimePickerAndroid.open({
            mode: 'date',
            value: new Date(timeMs),
            minimumDate: new Date(minTimeMs),
            maximumDate: new Date(maxTimeMs),
            onValueChange: (event, date) => openTimeDialog(date),
        });
    }

    return (
        <Touchable accessibilityHint={label} onPress={openDateDialog}>
            {children}
        </Touchable>
    );
}
