const PRELOAD_DELAY_MS = 1000;

/**
 * The stack screens of a signed-in user, by route name. `path` is the link that opens a screen.
 * A screen's module is evaluated on first use, which shortens the launch.
 */
export const STACK_ROUTES = {
    PostTask: { path: 'post', load: () => require('../screens/PostTaskScreen') },
    TaskDetail: { path: 'task/:taskId', load: () => require('../screens/TaskDetailScreen') },
    EditTask: { path: 'edit/:taskId', load: () => require('../screens/EditTaskScreen') },
    Checkout: {
        path: 'checkout/:taskId/:helperId',
        load: () => require('../screens/CheckoutScreen'),
    },
    ActiveTask: { path: 'job/:taskId', load: () => require('../screens/ActiveTaskScreen') },
    JobEvent: { load: () => require('../screens/JobEventScreen') },
    Review: { path: 'review/:taskId', load: () => require('../screens/ReviewScreen') },
    RepostTask: { path: 'repost/:taskId', load: () => require('../screens/RepostTaskScreen') },
    ExtraCheckout: { load: () => require('../screens/ExtraCheckoutScreen') },
    Chat: { path: 'chat/:taskId/:helperId', load: () => require('../screens/ChatScreen') },
    Report: { load: () => require('../screens/ReportScreen') },
    Sanction: { path: 'sanction/:sanctionId', load: () => require('../screens/SanctionScreen') },
    AlertSettings: { path: 'alerts', load: () => require('../screens/AlertSettingsScreen') },
    BlockedUsers: { path: 'blocked', load: () => require('../screens/BlockedUsersScreen') },
    UserProfile: { path: 'user/:userId', load: () => require('../screens/UserProfileScreen') },
    EditProfile: { path: 'profile/edit', load: () => require('../screens/EditProfileScreen') },
    Inbox: { path: 'inbox', load: () => require('../screens/InboxScreen') },
    Earnings: { path: 'earnings', load: () => require('../screens/EarningsScreen') },
    PayoutDetails: { path: 'payout', load: () => require('../screens/PayoutDetailsScreen') },
    Payments: { path: 'payments', load: () => require('../screens/PaymentsScreen') },
    Receipt: { path: 'payments/:paymentId', load: () => require('../screens/ReceiptScreen') },
    Credits: { path: 'credits', load: () => require('../screens/CreditsScreen') },
    DeleteAccount: {
        path: 'profile/delete',
        load: () => require('../screens/DeleteAccountScreen'),
    },
    SupportDesk: { path: 'support', load: () => require('../screens/SupportDeskScreen') },
    SupportCase: { path: 'support/:caseId', load: () => require('../screens/SupportCaseScreen') },
};

/** Evaluates the screen that most taps open, after the launch. Returns a cancel function. */
export function preloadTaskDetail() {
    const timeoutId = setTimeout(STACK_ROUTES.TaskDetail.load, PRELOAD_DELAY_MS);
    return () => clearTimeout(timeoutId);
}
