import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../helpers/dates';
import { STAR_VALUES } from '../../helpers/reviews';
import useAppTheme from '../../hooks/useAppTheme';
import SafetyButton from '../safety/SafetyButton';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import PersonRow from './PersonRow';

export default function ReviewCard({ review }) {
    const { t } = useTranslation();
    const { tw } = useAppTheme();
    return (
        <Card style={tw`gap-2`}>
            <PersonRow
                userId={review.fromId}
                subtitle={
                    <AppText
                        variant="caption"
                        colour="muted"
                    >{`${t(`categories.${review.category}`)} · ${formatDay(review.createdAt)}`}</AppText>
                }
            >
                <SafetyButton targetId={review.fromId} subject="review" taskId={review.taskId} />
            </PersonRow>
            <View
                accessible
                role="img"
                aria-label={t('review.stars', { count: review.stars })}
                style={tw`flex-row`}
            >
                {STAR_VALUES.map((stars) => (
                    <Icon
                        key={stars}
                        name="star"
                        size={20}
                        colour={stars <= review.stars ? 'accent' : 'line'}
                    />
                ))}
            </View>
            {review.comment !== '' && <AppText>{review.comment}</AppText>}
        </Card>
    );
}
