import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { getReviewSource } from '../../helpers/reviews';
import useDocument from '../../hooks/useDocument';
import { useUserId } from '../../stores/session';
import Button from '../ui/Button';

export default function ReviewButton({ taskId }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { data: review } = useDocument(getReviewSource(taskId, useUserId()));
    return (
        <Button
            icon="star"
            variant={review ? 'secondary' : 'main'}
            label={t(review ? 'review.yours' : 'review.write')}
            onPress={() => navigation.navigate('Review', { taskId })}
        />
    );
}
