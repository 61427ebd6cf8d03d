import { useTranslation } from 'react-i18next';
import { REVIEW_EDIT_WINDOW_MS, reviewSchema } from '../../functions/domain/reviewSchema';
import { formatDayAndTime, getNow } from '../../helpers/dates';
import { saveReview } from '../../helpers/reviews';
import { getOtherPartyId } from '../../helpers/tasks';
import useSchemaForm from '../../hooks/useSchemaForm';
import { showToast } from '../../stores/toast';
import Field from '../forms/Field';
import FormBody from '../forms/FormBody';
import TextField from '../forms/TextField';
import PhoneWarning from '../safety/PhoneWarning';
import Card from '../ui/Card';
import PersonRow from './PersonRow';
import StarInput from './StarInput';

/** `review` is the user's earlier review of `task`, or null. */
export default function ReviewForm({ task, review, onSaved }) {
    const { t } = useTranslation();
    const form = useSchemaForm({
        schema: reviewSchema,
        defaultValues: { stars: review?.stars ?? 0, comment: review?.comment ?? '' },
        async onSubmit(values) {
            await saveReview(task.id, values);
            showToast(t('review.saved'));
            onSaved();
        },
    });
    const lockTime = (review?.createdAt ?? getNow()) + REVIEW_EDIT_WINDOW_MS;
    return (
        <FormBody form={form} guardsChanges submitLabel={t('review.save')}>
            <Card>
                <PersonRow userId={getOtherPartyId(task)} isLarge />
            </Card>
            <Field
                control={form.control}
                name="stars"
                label={t('review.question', { context: task.role })}
            >
                {(field) => <StarInput {...field} />}
            </Field>
            <TextField
                control={form.control}
                name="comment"
                label={t('review.comment')}
                hint={t('review.editableUntil', { time: formatDayAndTime(lockTime) })}
                isOptional
                multiline
            />
            <PhoneWarning control={form.control} names={['comment']} />
        </FormBody>
    );
}
