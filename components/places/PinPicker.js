import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getLocalName } from '../../helpers/i18n';
import { resolveLocation } from '../../helpers/location';
import useAppTheme from '../../hooks/useAppTheme';
import useAsyncValue from '../../hooks/useAsyncValue';
import useLastDefined from '../../hooks/useLastDefined';
import AreaMap from '../map/AreaMap';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import IconText from '../ui/IconText';
import ModalLayer from '../ui/ModalLayer';
import Screen from '../ui/Screen';

export default function PinPicker({ start, onSelect, onClose }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [point, setPoint] = useState(start);
    const { data: location } = useAsyncValue(resolveLocation, point);
    const { areaNames } = useLastDefined(location) ?? start;
    return (
        <ModalLayer label={t('places.pin')} onClose={onClose}>
            <Screen title={t('places.pin')} onBack={onClose}>
                <View style={tw`flex-1 gap-3 px-4 py-3`}>
                    <AppText colour="muted">{t('places.pinHint')}</AppText>
                    <AreaMap origin={start} spanKm={4} onMove={setPoint} style={tw`flex-1`}>
                        {/* The bottom padding puts the tip of the pin on the map's centre. */}
                        <View
                            style={[
                                tw`absolute inset-0 items-center justify-center pb-10`,
                                { pointerEvents: 'none' },
                            ]}
                        >
                            <Icon name="map-marker" size={48} colour="danger" />
                        </View>
                    </AreaMap>
                    <IconText
                        icon="map-marker-outline"
                        variant="body"
                        label={t('places.near', { area: getLocalName(areaNames) })}
                    />
                    <Button
                        label={t('places.usePin')}
                        disabled={!location}
                        onPress={() => onSelect(location)}
                    />
                </View>
            </Screen>
        </ModalLayer>
    );
}
