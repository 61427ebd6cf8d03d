import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalName } from '../../helpers/i18n';
import { fetchCurrentPoint, resolveLocation } from '../../helpers/location';
import useAction from '../../hooks/useAction';
import useAppTheme from '../../hooks/useAppTheme';
import PickerBox from '../forms/PickerBox';
import Chip from '../ui/Chip';
import ErrorBanner from '../ui/ErrorBanner';
import Touchable from '../ui/Touchable';
import AreaSearch from './AreaSearch';
import PinPicker from './PinPicker';

/** Picks a location by search or position. With `home`, also offers that area and a map pin. */
export default function LocationInput({ value, onChange, home }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [openPicker, setOpenPicker] = useState(null);
    const locate = useAction(async () =>
        onChange(
            await resolveLocation(await fetchCurrentPoint({ precision: 'exact', canPrompt: true })),
        ),
    );
    const pickerProps = {
        onClose: () => setOpenPicker(null),
        onSelect(location) {
            onChange(location);
            setOpenPicker(null);
        },
    };
    return (
        <>
            <View style={tw`flex-row flex-wrap gap-2`}>
                <Chip
                    icon="crosshairs-gps"
                    label={t(locate.isRunning ? 'places.locating' : 'places.current')}
                    disabled={locate.isRunning}
                    onPress={locate.run}
                />
                {home && (
                    <Chip
                        icon="home-outline"
                        label={t('places.home')}
                        onPress={() => onChange(home)}
                    />
                )}
                {home && (
                    <Chip
                        icon="map-outline"
                        label={t('places.pin')}
                        onPress={() => setOpenPicker('pin')}
                    />
                )}
            </View>
            <Touchable
                accessibilityHint={t('places.search')}
                onPress={() => setOpenPicker('search')}
            >
                <PickerBox
                    icon={value ? 'map-marker' : 'magnify'}
                    text={value && getLocalName(value.areaNames)}
                    placeholder={t('places.search')}
                />
            </Touchable>
            <ErrorBanner error={locate.error} />
            {openPicker === 'search' && <AreaSearch near={value ?? home} {...pickerProps} />}
            {openPicker === 'pin' && <PinPicker start={value ?? home} {...pickerProps} />}
        </>
    );
}
