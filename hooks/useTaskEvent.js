import { useState } from 'react';
import { createId } from '../helpers/database';
import { playSuccessHaptic } from '../helpers/haptics';
import { sendTaskEvent } from '../helpers/tasks';
import { enqueueOutboxItem } from '../stores/outbox';

/** A helper sends these at the site, where there may be no signal, so they use the outbox. */
export const QUEUED_EVENTS = ['onMyWay', 'markDone'];

/** Returns a function that sends `event`. A retry after a lost reply repeats the same request. */
export default function useTaskEvent(taskId, event) {
    const [requestId, setRequestId] = useState(createId);
    return async (details) => {
        if (QUEUED_EVENTS.includes(event)) {
            enqueueOutboxItem({ targetId: taskId, event, values: details });
        } else {
            await sendTaskEvent({ taskId, requestId, event, details });
            setRequestId(createId());
        }
        playSuccessHaptic();
    };
}
