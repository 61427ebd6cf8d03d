import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import {
    createClusterIndex,
    getScaleBarKm,
    listPins,
    transformViewport,
} from '../../helpers/mapViewport';
import useAppTheme from '../../hooks/useAppTheme';
import useLayoutSize from '../../hooks/useLayoutSize';
import useMapGesture from '../../hooks/useMapGesture';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import AreaLabels from './AreaLabels';
import DistanceRings from './DistanceRings';
import PricePin from './PricePin';

const NO_TASKS = [];
const ZOOM_STEP = 2;

function MapCanvas({
    size,
    origin,
    spanKm,
    shadedKm = 0,
    isStatic = false,
    tasks = NO_TASKS,
    selectedTasks = NO_TASKS,
    onSelectTasks,
    onMove,
}) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const [camera, setCamera] = useState({
        centre: origin,
        pxPerKm: Math.min(size.width, size.height) / spanKm,
    });
    const viewport = { ...camera, ...size };
    const clusterIndex = useMemo(() => createClusterIndex(tasks), [tasks]);
    const pins = listPins(viewport, clusterIndex);
    const zoomButtonCentres = [30, 74].map((y) => ({ x: size.width - 30, y }));
    const scaleKm = getScaleBarKm(viewport);

    function moveCamera(transform) {
        const nextCamera = transformViewport(viewport, transform);
        setCamera(nextCamera);
        onMove?.(nextCamera.centre);
    }

    const { gesture, layerStyle } = useMapGesture(camera, moveCamera);
    const layer = (
        <View collapsable={false} style={tw`flex-1`}>
            <Animated.View style={[size, layerStyle]}>
                <DistanceRings
                    viewport={viewport}
                    origin={origin}
                    shadedKm={shadedKm}
                    showsOrigin={!isStatic}
                />
                <AreaLabels
                    viewport={viewport}
                    markers={isStatic ? [] : [...pins, ...zoomButtonCentres]}
                />
                {pins.map((pin) => (
                    <PricePin
                        key={pin.tasks[0].id}
                        pin={pin}
                        isSelected={pin.tasks.some((task) => selectedTasks.includes(task))}
                        onPress={() => onSelectTasks(pin.tasks)}
                    />
                ))}
            </Animated.View>
        </View>
    );

    return (
        <View style={tw`absolute inset-0`}>
            {isStatic ? layer : <GestureDetector gesture={gesture}>{layer}</GestureDetector>}
            <View aria-hidden style={tw`absolute left-3 top-2`}>
                <AppText variant="micro" colour="muted">
                    {scaleKm < 1
                        ? t('units.metres', { metres: scaleKm * 1000 })
                        : t('units.km', { km: scaleKm })}
                </AppText>
                <View
                    style={[
                        tw`h-1.5 border-2 border-t-0 border-muted`,
                        { width: scaleKm * camera.pxPerKm },
                    ]}
                />
            </View>
            {!isStatic && (
                <View style={tw`absolute right-2 top-2 rounded-3xl border border-line bg-surface`}>
                    <IconButton
                        icon="plus"
                        label={t('map.zoomIn')}
                        onPress={() => moveCamera({ scale: ZOOM_STEP })}
                    />
                    <IconButton
                        icon="minus"
                        label={t('map.zoomOut')}
                        onPress={() => moveCamera({ scale: 1 / ZOOM_STEP })}
                    />
                </View>
            )}
        </View>
    );
}

/** The app's own map, which starts centred on `origin` and `spanKm` across. */
export default function AreaMap({ style, children, ...canvasProps }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { size, onLayout } = useLayoutSize();
    return (
        <View
            role="group"
            aria-label={t('map.label')}
            onLayout={onLayout}
            style={[tw`overflow-hidden rounded-2xl bg-surfaceMuted`, style]}
        >
            {size && <MapCanvas size={size} {...canvasProps} />}
            {children}
        </View>
    );
}
