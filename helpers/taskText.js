import { shownKm } from '../functions/domain/geo';
import { getTaskRole } from '../functions/domain/taskStates';
import { formatDay, formatDayAndTime } from './dates';
import { getLocalName, i18n } from './i18n';
import { isActiveTask } from './tasks';

/** Returns "Online", the area's name, or with `origin` the distance and the area's name. */
export function formatTaskLocation(task, origin) {
    if (task.mode === 'online') {
        return i18n.t('modes.online');
    }
    const areaName = getLocalName(task.areaNames);
    return origin
        ? `${i18n.t('units.km', { km: shownKm(origin, task).toFixed(1) })} · ${areaName}`
        : areaName;
}

export function formatAddress(task, contact) {
    return [contact?.addressText, contact?.landmark, getLocalName(task.areaNames)]
        .filter(Boolean)
        .join(', ');
}

/** Returns the agreed amount for a party to an assigned task, and otherwise the budget. */
export function getTaskPaise(task, userId) {
    return task.helperId && getTaskRole(task, userId) ? task.agreedPaise : task.budgetPaise;
}

/** Returns when `task` is due, or the day on which it ended. */
export function formatTaskTime(task) {
    const hasEnded = task.status !== 'open' && !isActiveTask(task);
    return hasEnded ? formatDay(task.updatedAt) : formatDayAndTime(task.dueAt ?? task.deadline);
}
