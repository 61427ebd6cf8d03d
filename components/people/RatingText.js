import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useAppTheme from '../../hooks/useAppTheme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

export default function RatingText({ profile: { ratingAvg, ratingCount } }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    const hasRating = ratingCount > 0;
    return (
        <View style={tw`flex-row items-center gap-1`}>
            <Icon
                name={hasRating ? 'star' : 'star-outline'}
                size={16}
                colour={hasRating ? 'accent' : 'muted'}
            />
            <AppText variant="caption" colour="muted" style={tw`shrink`}>
                {hasRating
                    ? t('people.rating', { average: ratingAvg.toFixed(1), count: ratingCount })
                    : t('people.noRating')}
            </AppText>
        </View>
    );
}
