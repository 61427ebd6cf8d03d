import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { RADII_KM } from '../../functions/domain/alertSettings';
import { CATEGORIES } from '../../functions/domain/categories';
import { SORT_ORDERS } from '../../helpers/browse';
import useAppTheme from '../../hooks/useAppTheme';
import { useBrowseFilters } from '../../stores/viewPreferences';
import SelectChip from '../ui/SelectChip';

export default function BrowseFilters() {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const filters = useBrowseFilters();
    const bindFilter = (name) => ({
        value: filters[name],
        onChange: (value) => useBrowseFilters.setState({ [name]: value }),
    });
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            style={tw`shrink-0 grow-0`}
            contentContainerStyle={tw`gap-2 px-4 pb-1 pt-3`}
        >
            {filters.mode === 'nearby' && (
                <SelectChip
                    label={t('browse.radius')}
                    values={RADII_KM}
                    getLabel={(km) => t('units.km', { km })}
                    {...bindFilter('radiusKm')}
                />
            )}
            <SelectChip
                label={t('browse.category')}
                values={[null, ...CATEGORIES]}
                getLabel={(category) =>
                    t(category ? `categories.${category}` : 'browse.allCategories')
                }
                {...bindFilter('category')}
            />
            <SelectChip
                label={t('browse.sort')}
                values={Object.keys(SORT_ORDERS)}
                getLabel={(sort) => t(`browse.sorts.${sort}`)}
                {...bindFilter('sort')}
            />
        </ScrollView>
    );
}
