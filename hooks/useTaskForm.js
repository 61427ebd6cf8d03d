import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { CATEGORIES } from '../functions/domain/categories';
import { playSuccessHaptic } from '../helpers/haptics';
import { enablePush } from '../helpers/push';
import { taskFormSchema, toTaskInput } from '../helpers/taskForm';
import { saveTask } from '../helpers/tasks';
import { useUserId } from '../stores/session';
import { useIsUploading } from '../stores/uploads';
import useSchemaForm from './useSchemaForm';

/** The form behind Post Task and Edit Task. */
export default function useTaskForm({ taskId, sourceTaskId, defaultValues, onSaved }) {
    const { t } = useTranslation();
    const userId = useUserId();
    const form = useSchemaForm({
        schema: taskFormSchema,
        toInput: toTaskInput,
        defaultValues,
        async onSubmit(task) {
            await saveTask({ taskId, sourceTaskId, task });
            enablePush(userId);
            playSuccessHaptic();
            onSaved();
        },
    });
    const attachments = useWatch({ control: form.control, name: ['photos', 'voiceNotes'] }).flat();

    /** Fills the title for `category`, unless the user has written one. */
    function suggestTitle(category) {
        const title = form.getValues('title').trim();
        if (title === '' || CATEGORIES.some((other) => title === t(`suggestedTitles.${other}`))) {
            form.setValue('title', t(`suggestedTitles.${category}`), { shouldValidate: true });
        }
    }

    return { ...form, suggestTitle, isUploading: useIsUploading(attachments) };
}
