import { useEffect, useState } from 'react';
import { createId } from '../helpers/database';
import { EMPTY_TASK_VALUES } from '../helpers/taskForm';
import { clearDraft, useDraft } from '../stores/draft';
import useTaskForm from './useTaskForm';

/** The Post Task form, saved on the phone as it is filled in. Calls `onPosted(taskId)`. */
export default function useTaskDraft(onPosted) {
    const [savedDraft] = useState(useDraft.getState);
    const [taskId, setTaskId] = useState(() => savedDraft.taskId ?? createId());
    const form = useTaskForm({
        taskId,
        defaultValues: { ...EMPTY_TASK_VALUES, ...savedDraft.values },
        onSaved() {
            clearDraft();
            onPosted(taskId);
        },
    });

    const { subscribe } = form;
    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => useDraft.setState({ taskId, values }),
            }),
        [subscribe, taskId],
    );

    function discardDraft() {
        form.reset(EMPTY_TASK_VALUES);
        setTaskId(createId());
        clearDraft();
    }

    return { form, isRestored: taskId === savedDraft.taskId, discardDraft };
}
