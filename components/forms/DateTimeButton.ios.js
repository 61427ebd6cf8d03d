import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useAppTheme from '../../hooks/useAppTheme';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';

export default function DateTimeButton({
    label,
    timeMs,
    minTimeMs,
    maxTimeMs,
    onChange,
    children,
}) {
    const { t, i18n } = useTranslation();
    const { tw, isDark } = useAppTheme();
    const [wheelDate, setWheelDate] = useState(null);

    function confirmDate() {
        onChange(wheelDate.getTime());
        setWheelDate(null);
    }

    return (
        <>
            <Touchable accessibilityHint={label} onPress={() => setWheelDate(new Date(timeMs))}>
                {children}
            </Touchable>
            {wheelDate && (
                <Sheet title={label} onClose={() => setWheelDate(null)}>
                    <DateTimePicker
                        mode="datetime"
                        display="spinner"
                        locale={`${i18n.language}-IN`}
                        themeVariant={isDark ? 'dark' : 'light'}
                        value={wheelDate}
                        minimumDate={new Date(minTimeMs)}
                        maximumDate={new Date(maxTimeMs)}
                        onValueChange={(event, date) => setWheelDate(date)}
                        style={tw`self-center`}
                    />
                    <Button label={t('common.done')} onPress={confirmDate} />
                </Sheet>
            )}
        </>
    );
}
