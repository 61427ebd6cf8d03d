import useTask from './useTask';

/** Like useTask, but `data` is null unless the task was assigned and the user is a party to it. */
export default function useJob(taskId) {
    const request = useTask(taskId);
    if (request.data === undefined || (request.data?.role && request.data.helperId)) {
        return request;
    }
    // A saved copy can predate the assignment, so only the server's answer means "not found".
    return { ...request, data: request.isFromCache ? undefined : null };
}
