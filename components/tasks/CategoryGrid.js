import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import { CATEGORIES } from '../../functions/domain/categories';
import { playSelectionHaptic } from '../../helpers/haptics';
import useAppTheme from '../../hooks/useAppTheme';
import { useSettings } from '../../stores/settings';
import AppText from '../ui/AppText';
import Touchable from '../ui/Touchable';
import CategoryIcon from './CategoryIcon';

// Fits the longest word of a category name at the default text size.
const MIN_TILE_WIDTH = 96;
const MAX_COLUMN_COUNT = 4;

/** `itemRole` is 'radio' or 'checkbox', and `selected` is a list of categories. */
export default function CategoryGrid({ itemRole, selected, onPress }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const { width, fontScale } = useWindowDimensions();
    const textScale = useSettings((settings) => settings.textScale);
    const columnCount = Math.min(
        MAX_COLUMN_COUNT,
        Math.floor(width / (MIN_TILE_WIDTH * fontScale * textScale)) || 1,
    );
    return (
        <View style={tw`flex-row flex-wrap`}>
            {CATEGORIES.map((category) => (
                <Touchable
                    key={category}
                    role={itemRole}
                    aria-checked={selected.includes(category)}
                    onPress={() => {
                        playSelectionHaptic();
                        onPress(category);
                    }}
                    style={[
                        tw`items-center gap-1 py-2`,
                        { width: `${Math.floor(100 / columnCount)}%` },
                    ]}
                >
                    <CategoryIcon category={category} isSelected={selected.includes(category)} />
                    <AppText variant="micro" style={tw`text-center`}>
                        {t(`categories.${category}`)}
                    </AppText>
                </Touchable>
            ))}
        </View>
    );
}
