import { useTranslation } from 'react-i18next';
import ReviewCard from '../components/people/ReviewCard';
import ReviewForm from '../components/people/ReviewForm';
import Banner from '../components/ui/Banner';
import DataBoundary from '../components/ui/DataBoundary';
import Screen from '../components/ui/Screen';
import ScrollBody from '../components/ui/ScrollBody';
import { isReviewEditable } from '../functions/domain/reviewSchema';
import { getNow } from '../helpers/dates';
import { getReviewSource } from '../helpers/reviews';
import useDocument from '../hooks/useDocument';
import useJob from '../hooks/useJob';
import { useUserId } from '../stores/session';

export default function ReviewScreen({ route, navigation }) {
    const { t } = useTranslation();
    const taskRequest = useJob(route.params.taskId);
    const reviewRequest = useDocument(getReviewSource(route.params.taskId, useUserId()));

    function renderReview(review) {
        if (review && !isReviewEditable(review.createdAt, getNow())) {
            return (
                <ScrollBody>
                    <Banner tone="neutral" icon="lock-outline" message={t('errors.reviewLocked')} />
                    <ReviewCard review={review} />
                </ScrollBody>
            );
        }
        return (
            <DataBoundary request={taskRequest}>
                {(task) => <ReviewForm task={task} review={review} onSaved={navigation.goBack} />}
            </DataBoundary>
        );
    }

    return (
        <Screen title={t('review.title')}>
            <DataBoundary isNullable request={reviewRequest}>
                {renderReview}
            </DataBoundary>
        </Screen>
    );
}
