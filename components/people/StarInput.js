import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { playSelectionHaptic } from '../../helpers/haptics';
import { STAR_VALUES } from '../../helpers/reviews';
import useAppTheme from '../../hooks/useAppTheme';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

export default function StarInput({ value, onChange }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <View role="radiogroup" style={tw`flex-row`}>
            {STAR_VALUES.map((stars) => (
                <Touchable
                    key={stars}
                    role="radio"
                    aria-label={t('review.stars', { count: stars })}
                    aria-checked={stars === value}
                    onPress={() => {
                        playSelectionHaptic();
                        onChange(stars);
                    }}
                    style={tw`p-1`}
                >
                    <Icon
                        name={stars <= value ? 'star' : 'star-outline'}
                        size={46}
                        colour={stars <= value ? 'accent' : 'lineStrong'}
                    />
                </Touchable>
            ))}
        </View>
    );
}
