const {
    onDocumentCreated,
    onDocumentUpdated,
    onDocumentWritten,
} = require('firebase-functions/firestore');
const { onCall, onRequest } = require('firebase-functions/https');
const { onSchedule } = require('firebase-functions/scheduler');
const { deletionActions } = require('./accounts/deleteAccount');
const { resumeDeletions } = require('./accounts/eraseAccount');
const { exportActions } = require('./accounts/exportData');
const { inviteActions } = require('./accounts/inviteCodes');
const { reportUnusualCodeVolume } = require('./accounts/oneTimeCodes');
const { payoutActions } = require('./accounts/payoutDetails');
const { signInActions } = require('./accounts/signIn');
const { handleAccountUpdated, handleProfileUpdated } = require('./accounts/triggers');
const { handleMessageCreated, handleReadMarkerWritten } = require('./chat/threads');
const { checkoutActions } = require('./checkout/actions');
const { settleDueOrders } = require('./checkout/settleOrder');
const { handlePaymentWebhook } = require('./checkout/webhook');
const { FUNCTIONS_REGION } = require('./domain/region');
const { sendDueTransfers } = require('./ledger/sendTransfers');
const { removeUnusedUploads } = require('./media/cleanup');
const { uploadActions } = require('./media/uploads');
const { handleNoticeWritten } = require('./notices/pushNotices');
const { sendSupportMail } = require('./notices/supportMail');
const { pagesApp } = require('./pages/pagesApp');
const { createActionHandler } = require('./runtime/callable');
const { runJobs } = require('./runtime/jobs');
const { countSettingWrite } = require('./runtime/mutes');
const { provideServices } = require('./services');
const { caseDecisionActions } = require('./support/decideCase');
const { caseReadActions } = require('./support/readCases');
const { reportActions } = require('./support/reports');
const { appealActions } = require('./support/sanctions');
const { handleOfferWritten } = require('./tasks/offers');
const { reviewActions } = require('./tasks/reviews');
const { runTaskTimers } = require('./tasks/runTimers');
const { saveTaskActions } = require('./tasks/saveTask');
const { eventActions } = require('./tasks/sendEvent');
const { handleTaskCreated } = require('./tasks/taskAlerts');

const CALLABLE_ACTIONS = {
    accounts: {
        ...signInActions,
        ...inviteActions,
        ...payoutActions,
        ...exportActions,
        ...deletionActions,
    },
    tasks: { ...saveTaskActions, ...eventActions, ...reviewActions, ...uploadActions },
    checkout: checkoutActions,
    support: { ...reportActions, ...appealActions, ...caseReadActions, ...caseDecisionActions },
};

// In this order, so that a transfer or mail that one job writes is sent in the same run.
const JOBS = {
    settleDueOrders,
    runTaskTimers,
    sendDueTransfers,
    resumeDeletions,
    removeUnusedUploads,
    reportUnusualCodeVolume,
    sendSupportMail,
};

/** `services` is { clock, settings, payments, sms, mail, push, media }; see functions/services. */
function createFunctions(services) {
    provideServices(services);
    const options = { region: FUNCTIONS_REGION, secrets: services.settings.secrets };
    const getTriggerOptions = (document) => ({ ...options, document, retry: true });
    return {
        accounts: onCall(options, createActionHandler(CALLABLE_ACTIONS.accounts)),
        tasks: onCall(options, createActionHandler(CALLABLE_ACTIONS.tasks)),
        checkout: onCall(options, createActionHandler(CALLABLE_ACTIONS.checkout)),
        support: onCall(options, createActionHandler(CALLABLE_ACTIONS.support)),
        paymentWebhook: onRequest(options, handlePaymentWebhook),
        pages: onRequest(options, pagesApp),
        offerWritten: onDocumentWritten(getTriggerOptions('offers/{offerId}'), handleOfferWritten),
        profileUpdated: onDocumentUpdated(
            getTriggerOptions('users/{userId}'),
            handleProfileUpdated,
        ),
        accountUpdated: onDocumentUpdated(
            getTriggerOptions('users/{userId}/private/account'),
            handleAccountUpdated,
        ),
        taskCreated: onDocumentCreated(getTriggerOptions('tasks/{taskId}'), handleTaskCreated),
        messageCreated: onDocumentCreated(
            getTriggerOptions('threads/{threadId}/messages/{messageId}'),
            handleMessageCreated,
        ),
        readMarkerWritten: onDocumentWritten(
            getTriggerOptions('users/{userId}/readMarkers/{markerId}'),
            handleReadMarkerWritten,
        ),
        pushTokenWritten: onDocumentWritten(
            getTriggerOptions('users/{userId}/pushTokens/{tokenHash}'),
            countSettingWrite,
        ),
        noticeWritten: onDocumentWritten(
            getTriggerOptions('users/{userId}/notices/{noticeId}'),
            handleNoticeWritten,
        ),
        scheduledJobs: onSchedule(
            { ...options, schedule: 'every 1 minutes', timeoutSeconds: 540 },
            () => runJobs(JOBS),
        ),
    };
}

module.exports = { CALLABLE_ACTIONS, createFunctions };
