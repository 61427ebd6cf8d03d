import { useTranslation } from 'react-i18next';
import { deleteAccount } from '../helpers/account';
import { signOutUser } from '../helpers/auth';
import { getEarningsSource } from '../helpers/ledger';
import { getOwnTasksSource, isActiveTask } from '../helpers/tasks';
import { useUserId } from '../stores/session';
import { showToast } from '../stores/toast';
import useDocument from './useDocument';
import useLiveList from './useLiveList';

/** `data` is `{ blockingTasks, owedPaise }` once both are known. */
export default function useAccountDeletion() {
    const { t } = useTranslation();
    const userId = useUserId();
    const postedTasks = useLiveList(getOwnTasksSource(userId, 'poster'));
    const jobs = useLiveList(getOwnTasksSource(userId, 'helper'));
    const earnings = useDocument(getEarningsSource(userId));
    const requests = [postedTasks, jobs, earnings];

    return {
        // Active tasks sort first, so the first pages hold them.
        data: postedTasks.items &&
            jobs.items &&
            earnings.data && {
                blockingTasks: [...postedTasks.items, ...jobs.items].filter(isActiveTask),
                owedPaise: earnings.data.owedPaise,
            },
        error: requests.find((request) => request.error)?.error,
        retry: () => requests.forEach((request) => request.retry()),
        async confirmDeletion() {
            await deleteAccount();
            await signOutUser();
            showToast(t('deletion.done'));
        },
    };
}
