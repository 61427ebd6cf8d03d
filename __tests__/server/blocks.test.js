const { expectRefusal } = require('./harness/expectRefusal');
const { getEarnings } = require('./harness/records');
const { EXTRA } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();

describe.each([
    ['poster', 'helper'],
    ['helper', 'poster'],
])('when the %s has blocked the %s', (role, blockedRole) => {
    test('an earlier offer cannot be accepted', async () => {
        const job = await driver.createOfferedTask();
        await driver.blockUser(job[role], job[blockedRole]);
        await expectRefusal(
            driver.startCheckout(job.poster, job.taskId, job.helper),
            'offerUnavailable',
        );
    });

    test('their job can still be finished with an extra', async () => {
        const job = await driver.createAssignedJob();
        await driver.blockUser(job[role], job[blockedRole]);
        await driver.sendEvent(job.helper, job.taskId, 'requestExtra', EXTRA);
        await driver.payExtra(job);
        await driver.sendEvent(job.helper, job.taskId, 'markDone');
        await driver.sendEvent(job.poster, job.taskId, 'confirm');
        expect((await getEarnings(job.helper)).owedPaise).toBe(115000);
    });
});
