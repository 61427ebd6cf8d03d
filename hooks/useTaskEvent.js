import { useState } from 'react';
import { createId } from '../helpers/database';
import { playSuccessHaptic } from '../helpers/haptics';
import { sendTaskEvent } from '../helpers/tasks';

/** Returns a function that sends `event`. A retry after a lost reply repeats the same request. */
export default function useTaskEvent(taskId, event) {
    const [requestId, setRequestId] = useState(createId);
    return async (details) => {
        await sendTaskEvent({ taskId, requestId, event, details });
        setRequestId(createId());
        playSuccessHaptic();
    };
}
