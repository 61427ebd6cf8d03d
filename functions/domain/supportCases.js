const QUEUE_BY_CASE_KIND = {
    dispute: 'disputes',
    transfer: 'money',
    chargeback: 'money',
    report: 'reports',
    appeal: 'reports',
    sanction: 'sanctions',
};
const SUPPORT_QUEUES = [...new Set(Object.values(QUEUE_BY_CASE_KIND))];
const DECISIONS_BY_CASE_KIND = {
    dispute: ['release', 'refund'],
    transfer: ['retry', 'settleManually'],
    chargeback: ['dismiss'],
    report: ['hide', 'warn', 'suspend', 'dismiss'],
    appeal: ['restore', 'uphold'],
    sanction: ['restore'],
};

module.exports = { DECISIONS_BY_CASE_KIND, QUEUE_BY_CASE_KIND, SUPPORT_QUEUES };
