import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { EVENT_SCHEMAS } from '../functions/domain/eventSchemas';
import { getUploadedUrls } from '../helpers/attachments';
import { useIsUploading } from '../stores/uploads';
import useSchemaForm from './useSchemaForm';
import useTaskEvent from './useTaskEvent';

function toDetails(values) {
    return { ...values, imageUrls: getUploadedUrls(values.photos) };
}

/** The form for the details of a task event, with `text` and `photos` fields. */
export default function useEventForm({ taskId, event, onSent }) {
    const sendEvent = useTaskEvent(taskId, event);
    const form = useSchemaForm({
        schema: z.preprocess(toDetails, EVENT_SCHEMAS[event]),
        defaultValues: { text: '', photos: [], issueReason: null },
        async onSubmit(details) {
            await sendEvent(details);
            onSent();
        },
    });
    return {
        ...form,
        isUploading: useIsUploading(useWatch({ control: form.control, name: 'photos' })),
    };
}
