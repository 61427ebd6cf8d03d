import { ACTIVE_STATUSES } from '../functions/domain/taskStates';
import { callAction } from './callable';

export function getTaskSource(taskId) {
    return { path: `tasks/${taskId}`, retention: 'recent' };
}

export function getContactSource(taskId) {
    return { path: `tasks/${taskId}/private/contact` };
}

export function getTimelineSource(taskId) {
    return {
        path: `tasks/${taskId}/events`,
        order: [['createdAt', 'desc']],
        pageSize: 20,
        retention: 'recent',
    };
}

/** The tasks on which `userId` has `role` ('poster' or 'helper'), grouped by status. */
export function getOwnTasksSource(userId, role) {
    return {
        path: 'tasks',
        filters: [[`${role}Id`, '==', userId]],
        order: [
            ['statusRank', 'asc'],
            ['updatedAt', 'desc'],
        ],
        pageSize: 12,
        retention: 'pinned',
    };
}

export function isActiveTask(task) {
    return ACTIVE_STATUSES.includes(task.status);
}

export function saveTask(taskId, task) {
    return callAction('tasks', 'saveTask', { taskId, task });
}

/** The server applies each `requestId` once, so a retry reuses it. */
export function sendTaskEvent({ taskId, requestId, event, details = {} }) {
    return callAction('tasks', 'sendEvent', { taskId, requestId, event, details });
}
