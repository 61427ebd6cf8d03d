import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Circle, Text as SvgText } from 'react-native-svg';
import { projectPoint } from '../../helpers/mapViewport';
import useAppTheme from '../../hooks/useAppTheme';

const RING_DISTANCES_KM = [0.5, 1, 2, 5, 10, 25];
const MIN_RING_RADIUS_PX = 44;

/** Rings around `origin`, and a shaded circle of `shadedKm`. */
export default function DistanceRings({ viewport, origin, shadedKm, showsOrigin }) {
    const { t } = useTranslation();
    const { colours, textStyles } = useAppTheme();
    const { fontFamily, fontSize } = textStyles.micro;
    const { width, height, pxPerKm } = viewport;
    const { x, y } = projectPoint(viewport, origin);
    return (
        <Svg aria-hidden width={width} height={height}>
            <Circle
                cx={x}
                cy={y}
                r={shadedKm * pxPerKm}
                fill={colours.primary}
                fillOpacity={0.1}
                stroke={colours.primary}
                strokeOpacity={0.3}
            />
            {RING_DISTANCES_KM.filter((km) => km * pxPerKm >= MIN_RING_RADIUS_PX).map((km) => (
                <Fragment key={km}>
                    <Circle
                        cx={x}
                        cy={y}
                        r={km * pxPerKm}
                        fill="none"
                        stroke={colours.primary}
                        strokeOpacity={0.3}
                    />
                    <SvgText
                        x={x}
                        y={y - km * pxPerKm - 4}
                        fill={colours.primary}
                        fontFamily={fontFamily}
                        fontSize={fontSize}
                        textAnchor="middle"
                    >
                        {t('units.km', { km })}
                    </SvgText>
                </Fragment>
            ))}
            {showsOrigin && (
                <Circle
                    cx={x}
                    cy={y}
                    r={7}
                    fill={colours.primary}
                    stroke={colours.surface}
                    strokeWidth={3}
                />
            )}
        </Svg>
    );
}
