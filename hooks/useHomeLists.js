import { useEffect } from 'react';
import { getMadeOffersSource } from '../helpers/offers';
import { getOwnTasksSource, isActiveTask } from '../helpers/tasks';
import { useIsOffline } from '../stores/connection';
import { clearDraft, useDraft } from '../stores/draft';
import { fetchJobContacts, useJobContacts } from '../stores/jobContacts';
import { useUserId } from '../stores/session';
import useLiveList from './useLiveList';
import useStableValue from './useStableValue';

// Saves the contacts ahead of need, and erases each when its job ends.
function useJobContactSync(taskLists) {
    const isOffline = useIsOffline();
    const isLoaded = taskLists.every((list) => !list.isFromCache);
    const activeTaskIds = useStableValue(
        isLoaded
            ? taskLists
                  .flatMap((list) => list.items)
                  .filter(isActiveTask)
                  .map(({ id }) => id)
            : null,
    );
    useEffect(() => {
        let isCurrent = true;
        if (activeTaskIds && !isOffline) {
            fetchJobContacts(activeTaskIds).then(
                (contacts) => isCurrent && useJobContacts.setState({ contacts }),
                // The next reconnection or change of jobs runs this again.
                () => {},
            );
        }
        return () => {
            isCurrent = false;
        };
    }, [activeTaskIds, isOffline]);
}

// After a lost reply the draft still has the id of its posted task, which a later post would edit.
function usePostedDraftCleanup(postedTasks) {
    const draftTaskId = useDraft((draft) => draft.taskId);
    const isPosted = postedTasks.items?.some(({ id }) => id === draftTaskId);
    useEffect(() => {
        if (isPosted) {
            clearDraft();
        }
    }, [isPosted]);
}

/** Orders My work as active jobs, pending offers, past jobs and declined offers. */
function mergeWorkLists(jobs, pendingOffers, declinedOffers) {
    const lists = [jobs, pendingOffers, declinedOffers];
    const toRows = (section, items) => items.map((item) => ({ id: item.id, section, item }));
    return {
        items: lists.every((list) => list.items)
            ? [
                  ...toRows('activeJobs', jobs.items.filter(isActiveTask)),
                  ...toRows('pendingOffers', pendingOffers.items),
                  ...toRows(
                      'pastJobs',
                      jobs.items.filter((task) => !isActiveTask(task)),
                  ),
                  ...toRows('declinedOffers', jobs.hasMore ? [] : declinedOffers.items),
              ]
            : undefined,
        hasMore: lists.some((list) => list.hasMore),
        error: lists.find((list) => list.error)?.error,
        loadMore: () => lists.forEach((list) => list.loadMore()),
        retry: () => lists.forEach((list) => list.retry()),
    };
}

export default function useHomeLists() {
    const userId = useUserId();
    const postedTasks = useLiveList(getOwnTasksSource(userId, 'poster'));
    const jobs = useLiveList(getOwnTasksSource(userId, 'helper'));
    const pendingOffers = useLiveList(getMadeOffersSource(userId, 'pending'));
    const declinedOffers = useLiveList(getMadeOffersSource(userId, 'declined'));
    useJobContactSync([postedTasks, jobs]);
    usePostedDraftCleanup(postedTasks);
    return { postedTasks, work: mergeWorkLists(jobs, pendingOffers, declinedOffers) };
}
