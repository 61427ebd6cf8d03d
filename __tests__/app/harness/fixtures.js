import { DEFAULT_ALERT_SETTINGS } from '../../../functions/domain/alertSettings';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/durations';
import { getWeekKey } from '../../../functions/domain/indiaTime';
import { TERMS_VERSION } from '../../../functions/domain/legal';
import { EMPTY_MESSAGE } from '../../../functions/domain/messages';
import { getProfileSource } from '../../../helpers/account';
import { getMessagesSource, getThreadsSource } from '../../../helpers/chat';
import {
    getCreditEntriesSource,
    getEarningsSource,
    getPaymentsSource,
    getPayoutsSource,
    getReferralsSource,
} from '../../../helpers/ledger';
import { getNoticesSource } from '../../../helpers/notices';
import { getMadeOffersSource, getOfferSource } from '../../../helpers/offers';
import { getOwnTasksSource, getTaskSource, getTimelineSource } from '../../../helpers/tasks';
import { getStorageKey } from '../../../hooks/useLiveList';
import { useJobContacts } from '../../../stores/jobContacts';
import { saveData } from '../../../stores/savedData';

export const NOW = new Date(2027, 2, 10, 9, 0).getTime();
export const USER_ID = 'asha';
export const MEDIA_BASE_URL = 'https://media.example/';

const HOME = { lat: 17.448, lng: 78.391, areaNames: { en: 'Madhapur' } };

export const PROFILE = {
    id: USER_ID,
    name: 'Asha Rao',
    photoUrl: null,
    skills: [],
    ratingAvg: 0,
    ratingCount: 0,
    jobsDone: 0,
    tasksCompleted: 0,
    cancellationCount: 0,
    lateCancellationCount: 0,
    createdAt: NOW - DAY_MS,
};
export const ACCOUNT = {
    id: 'account',
    phone: '+918123456789',
    language: 'en',
    credits: 0,
    termsVersion: TERMS_VERSION,
    homeLat: HOME.lat,
    homeLng: HOME.lng,
    homeNames: HOME.areaNames,
    inviteCode: 'ABCD2345',
    payoutAccountId: null,
    payoutLabel: null,
    alerts: DEFAULT_ALERT_SETTINGS,
    blockedIds: [],
};

const OWN_TASK = {
    ...HOME,
    id: 'own',
    posterId: USER_ID,
    helperId: null,
    status: 'open',
    title: 'Fix the kitchen tap',
    description: '',
    category: 'plumber',
    mode: 'in_person',
    imageUrls: [],
    voiceUrl: null,
    budgetPaise: 80000,
    agreedPaise: 0,
    negotiable: true,
    offerCount: 0,
    alertedCount: null,
    deliveryCount: 0,
    statementRoles: [],
    deadline: NOW + DAY_MS,
    createdAt: NOW - HOUR_MS,
};
const NEARBY_TASK = {
    ...OWN_TASK,
    id: 'nearby',
    posterId: 'ravi',
    title: 'Paint the gate',
    imageUrls: [`${MEDIA_BASE_URL}ravi/gate.jpg`],
};
export const JOB = {
    ...OWN_TASK,
    id: 'job',
    posterId: 'ravi',
    helperId: USER_ID,
    status: 'assigned',
    title: 'Clear the drain',
    agreedPaise: 80000,
    dueAt: NOW + DAY_MS,
};
const JOB_CONTACT = {
    lat: 17.4501,
    lng: 78.3902,
    addressText: 'Flat 402',
    landmark: '',
    posterPhone: '+919123456789',
    helperPhone: ACCOUNT.phone,
};

export function saveRecord({ retention, path }, record) {
    saveData(retention, path, record);
}

export function saveList(source, items) {
    saveData(source.retention, getStorageKey(source), items);
}

/** Saves the poster's messages, newest first, in the thread of JOB. */
export function saveMessages(contents) {
    const messages = contents.map((content, index) => ({
        ...EMPTY_MESSAGE,
        ...content,
        id: `message${index}`,
        senderId: 'ravi',
        createdAt: NOW - index,
    }));
    saveList(getMessagesSource('job_asha'), messages);
    saveList(getThreadsSource(USER_ID), [
        {
            id: 'job_asha',
            taskId: JOB.id,
            taskTitle: JOB.title,
            posterId: 'ravi',
            helperId: USER_ID,
            unreadCounts: { [USER_ID]: 0 },
            lastMessage: messages[0],
            lastMessageAt: NOW,
        },
    ]);
}

function saveTasks() {
    [OWN_TASK, NEARBY_TASK, JOB].forEach((task) => saveRecord(getTaskSource(task.id), task));
    saveList(getOwnTasksSource(USER_ID, 'poster'), [OWN_TASK]);
    saveList(getOwnTasksSource(USER_ID, 'helper'), [JOB]);
    saveList(getMadeOffersSource(USER_ID, 'pending'), []);
    saveList(getMadeOffersSource(USER_ID, 'declined'), []);
    saveList(getTimelineSource(JOB.id), [
        { id: 'event', event: 'post', role: 'poster', details: {}, createdAt: NOW },
    ]);
    saveRecord(getOfferSource(OWN_TASK.id, 'ravi'), { amountPaise: 80000 });
    saveData('pinned', 'browse nearby', {
        filterKey: JSON.stringify({ mode: 'nearby', category: null, sort: 'newest', radiusKm: 5 }),
        origin: HOME,
        items: [NEARBY_TASK],
    });
    useJobContacts.setState({ contacts: { [JOB.id]: JOB_CONTACT } });
}

function saveLedger() {
    const entry = { id: 'entry', taskId: JOB.id, taskTitle: JOB.title, createdAt: NOW };
    saveRecord(getEarningsSource(USER_ID), {
        heldPaise: 0,
        owedPaise: 0,
        paidPaise: 80000,
        weeks: { [getWeekKey(NOW)]: 80000 },
        months: {},
    });
    saveList(getPayoutsSource(USER_ID), [
        { ...entry, kind: 'payout', status: 'arrived', amountPaise: 80000 },
    ]);
    saveList(getPaymentsSource(USER_ID), [
        { ...entry, status: 'paid', totalPaise: 84000, paidAt: NOW },
    ]);
    saveList(getCreditEntriesSource(USER_ID), [{ ...entry, reason: 'referral', delta: 2 }]);
    saveList(getReferralsSource(USER_ID), [{ ...entry, refereeId: 'ravi', status: 'rewarded' }]);
}

/** Fills the saved stores as an earlier online session leaves them. */
export function saveFixtures() {
    saveRecord(getProfileSource('ravi'), { ...PROFILE, id: 'ravi', name: 'Ravi Kumar' });
    saveList(getNoticesSource(USER_ID), [
        {
            id: 'notice',
            type: 'offerMade',
            values: { title: OWN_TASK.title, name: 'Ravi Kumar', amount: 80000 },
            link: 'task/own',
            createdAt: NOW,
        },
    ]);
    saveTasks();
    saveLedger();
    saveMessages([{ text: 'Please bring a ladder' }]);
}
