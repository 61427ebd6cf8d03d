const { handlePaymentWebhook } = require('../../functions/checkout/webhook');
const { deliverDueWebhooks } = require('./fakeWebhooks');
const { getFaults, setFaults } = require('./faults');

/** Creates the commands behind the dev panel, the fake payment sheet and the schedule timer. */
function createDevCommands({ clock, payments, sms, mail, push }, functions) {
    // The emulator never fires onSchedule.
    async function runSchedules() {
        await deliverDueWebhooks(handlePaymentWebhook, clock.now());
        await functions.scheduledJobs.run({});
    }

    async function advanceClock({ durationMs }) {
        clock.advance(durationMs);
        await runSchedules();
    }

    async function getState() {
        const [faults, smsMessages, mailMessages] = await Promise.all([
            getFaults(),
            sms.listLatest(),
            mail.listLatest(),
        ]);
        return { clockOffsetMs: clock.getOffsetMs(), faults, smsMessages, mailMessages };
    }

    return {
        advanceClock,
        getState,
        runSchedules,
        setFaults,
        submitAttempt: payments.submitAttempt,
        takePushes: push.takePushes,
        revokePushToken: push.revokeToken,
    };
}

module.exports = { createDevCommands };
