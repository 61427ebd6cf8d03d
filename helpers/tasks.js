import { ACTIVE_STATUSES } from '../functions/domain/taskStates';
import { callAction } from './callable';

export function getTaskSource(taskId) {
    return { path: `tasks/${taskId}`, retention: 'recent' };
}

export function getContactSource(taskId) {
    return { path: `tasks/${taskId}/private/contact` };
}

export function getStartCodeSource(taskId) {
    return { path: `tasks/${taskId}/private/start`, retention: 'recent' };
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

/** `task` has the `role` that useTask adds. */
export function getOtherPartyId(task) {
    return task.role === 'poster' ? task.helperId : task.posterId;
}

/** With `sourceTaskId`, the server invites that earlier task's helper or bidders. */
export function saveTask({ taskId, sourceTaskId, task }) {
    return callAction('tasks', 'saveTask', { taskId, sourceTaskId, task });
}

/** The server applies each `requestId` once, so a retry reuses it. */
export function sendTaskEvent({ taskId, requestId, event, details = {} }) {
    return callAction('tasks', 'sendEvent', { taskId, requestId, event, details });
}
