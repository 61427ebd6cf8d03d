import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import useAppTheme from '../../hooks/useAppTheme';
import { useSettings } from '../../stores/settings';
import { TEXT_SCALE_RANGE } from '../../theme';
import FieldFrame from '../forms/FieldFrame';
import Card from '../ui/Card';
import SegmentedTabs from '../ui/SegmentedTabs';
import LanguagePicker from './LanguagePicker';

const COLOUR_SCHEMES = ['system', 'light', 'dark'];

export default function DisplaySettings() {
    const { t } = useTranslation();
    const { tw, colours } = useAppTheme();
    const { colourScheme, textScale } = useSettings();
    const { min, max, step } = TEXT_SCALE_RANGE;
    return (
        <Card>
            <FieldFrame label={t('profile.language')}>
                <LanguagePicker />
            </FieldFrame>
            <FieldFrame label={t('profile.theme')}>
                <SegmentedTabs
                    values={COLOUR_SCHEMES}
                    value={colourScheme}
                    getLabel={(scheme) => t(`profile.themes.${scheme}`)}
                    onChange={(scheme) => useSettings.setState({ colourScheme: scheme })}
                />
            </FieldFrame>
            <FieldFrame label={`${t('profile.textSize')} · ${Math.round(textScale * 100)}%`}>
                <Slider
                    aria-label={t('profile.textSize')}
                    // The native slider ignores aria-* props.
                    accessibilityLabel={t('profile.textSize')}
                    aria-valuemin={Math.round(min * 100)}
                    aria-valuemax={Math.round(max * 100)}
                    aria-valuenow={Math.round(textScale * 100)}
                    minimumValue={min}
                    maximumValue={max}
                    step={step}
                    value={textScale}
                    // Resizing during the drag would move the slider away from the finger.
                    onSlidingComplete={(scale) => useSettings.setState({ textScale: scale })}
                    minimumTrackTintColor={colours.primary}
                    maximumTrackTintColor={colours.lineStrong}
                    thumbTintColor={colours.primary}
                    style={tw`h-11`}
                />
            </FieldFrame>
        </Card>
    );
}
