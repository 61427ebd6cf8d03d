import { amountTextSchema } from '../functions/domain/fieldSchemas';
import { toAmountText } from '../functions/domain/money';
import { createTaskSchema } from '../functions/domain/taskSchema';
import {
    getUploadedUrls,
    getUploadedVoiceNote,
    toAttachment,
    toVoiceAttachments,
} from './attachments';
import { getNow } from './dates';

export const EMPTY_TASK_VALUES = {
    category: null,
    title: '',
    description: '',
    photos: [],
    voiceNotes: [],
    budgetPaise: '',
    negotiable: true,
    mode: 'in_person',
    location: null,
    addressText: '',
    landmark: '',
    deadline: null,
};

// The form keeps the location while the mode is online, so that switching back loses nothing.
export function toTaskInput(values) {
    return {
        ...values,
        location: values.mode === 'online' ? null : values.location,
        imageUrls: getUploadedUrls(values.photos),
        voiceNote: getUploadedVoiceNote(values.voiceNotes),
    };
}

export const taskFormSchema = createTaskSchema(getNow, { budgetPaise: amountTextSchema });

/** Returns the form values of an existing `task` and its private `contact`. */
export function toTaskValues(task, contact) {
    return {
        category: task.category,
        title: task.title,
        description: task.description,
        photos: task.imageUrls.map(toAttachment),
        voiceNotes: toVoiceAttachments(task),
        budgetPaise: toAmountText(task.budgetPaise),
        negotiable: task.negotiable,
        mode: task.mode,
        location: task.areaNames && {
            lat: contact.lat,
            lng: contact.lng,
            areaNames: task.areaNames,
        },
        addressText: contact.addressText,
        landmark: contact.landmark,
        deadline: task.deadline,
    };
}
