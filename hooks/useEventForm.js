import { useWatch } from 'react-hook-form';
import { createEventSchemas } from '../functions/domain/eventSchemas';
import { amountTextSchema } from '../functions/domain/fieldSchemas';
import { toEventMedia } from '../helpers/attachments';
import { getNow } from '../helpers/dates';
import { useIsUploading } from '../stores/uploads';
import useSchemaForm from './useSchemaForm';
import useTaskEvent, { QUEUED_EVENTS } from './useTaskEvent';

const EVENT_SCHEMAS = createEventSchemas(getNow, amountTextSchema);
const EMPTY_VALUES = {
    issueReason: null,
    time: null,
    code: '',
    amountPaise: '',
    text: '',
    photos: [],
    documents: [],
};

/** The form for the details of a task event. `detailNames` lists the details that it takes. */
export default function useEventForm({ taskId, event, onSent }) {
    const sendEvent = useTaskEvent(taskId, event);
    const isQueued = QUEUED_EVENTS.includes(event);
    // The outbox needs the attachments themselves, to upload those that failed.
    const detailsSchema = isQueued ? EVENT_SCHEMAS[event].loose() : EVENT_SCHEMAS[event];
    const form = useSchemaForm({
        schema: detailsSchema,
        toInput: (values) => ({ ...values, ...toEventMedia(values) }),
        defaultValues: EMPTY_VALUES,
        async onSubmit(details) {
            await sendEvent(details);
            onSent();
        },
    });
    const attachments = useWatch({ control: form.control, name: ['photos', 'documents'] }).flat();
    return {
        ...form,
        isQueued,
        detailNames: Object.keys(detailsSchema.shape),
        isUploading: useIsUploading(attachments),
    };
}
