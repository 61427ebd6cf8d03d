const { DAY_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const { createCopies, getAccount, listDocuments, listSentMail } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const INVITE_CODE = 'KRST2468';
const driver = setUpBackend();
let referrer;

function reserveCode(user, inviteCode) {
    return driver.callAction(user, 'reserveInviteCode', { inviteCode });
}

function signUpReferee() {
    return driver.signUp({ inviteCode: INVITE_CODE });
}

async function signInWithInvite({ phone }) {
    const input = { phone, language: 'en', inviteCode: INVITE_CODE };
    driver.clock.advance(MINUTE_MS);
    await driver.callAction(null, 'sendSignInCode', input);
    const code = await driver.getLatestCode(phone);
    return driver.callAction(null, 'verifySignInCode', { ...input, code });
}

beforeEach(async () => {
    referrer = await driver.createUser();
    await reserveCode(referrer, INVITE_CODE);
});

describe('an invite code', () => {
    test('belongs to one user', async () => {
        await expectRefusal(reserveCode(await driver.createUser(), INVITE_CODE), 'inviteCodeTaken');
    });

    test('is never replaced', async () => {
        await reserveCode(referrer, 'WXYC3579');
        expect((await getAccount(referrer)).inviteCode).toBe(INVITE_CODE);
    });

    test('that is unknown is refused before the SMS', async () => {
        await expectRefusal(driver.signUp({ inviteCode: 'WXYC3579' }), 'inviteCodeUnknown');
        expect(await driver.services.sms.listLatest()).toEqual([]);
    });

    test('does not refer its owner', async () => {
        expect((await signInWithInvite(referrer)).referral).toBe('selfReferral');
        expect(await listDocuments('referrals')).toEqual([]);
    });

    test('does not refer an existing user', async () => {
        expect((await signInWithInvite(await driver.createUser())).referral).toBe('numberReused');
        expect(await listDocuments('referrals')).toEqual([]);
    });

    test("does not refer a deleted account's number", async () => {
        const user = await driver.createUser();
        await driver.callAction(user, 'deleteAccount');
        expect((await signInWithInvite(user)).referral).toBe('numberReused');
        expect(await listDocuments('referrals')).toEqual([]);
    });
});

describe('the referrer', () => {
    test.each(['poster', 'helper'])(
        'gets 2 credits once when the referee completes tasks as %s',
        async (role) => {
            const referee = await signUpReferee();
            await driver.createCompletedJob({ [role]: referee });
            await driver.createCompletedJob({ [role]: referee });
            expect((await getAccount(referrer)).credits).toBe(2);
            expect(await listDocuments('creditEntries')).toMatchObject([
                { userId: referrer.id, delta: 2, reason: 'referral' },
            ]);
        },
    );

    test('is rewarded by an automatic completion', async () => {
        await driver.createDoneJob({ helper: await signUpReferee() });
        await driver.advanceClock(3 * DAY_MS);
        expect((await getAccount(referrer)).credits).toBe(2);
    });

    test('is not rewarded by a cancelled job', async () => {
        await driver.createCancelledJob({ helper: await signUpReferee() });
        expect((await getAccount(referrer)).credits).toBe(0);
    });

    test('is rewarded for both sides of one task', async () => {
        await driver.createCompletedJob({
            poster: await signUpReferee(),
            helper: await signUpReferee(),
        });
        expect((await getAccount(referrer)).credits).toBe(4);
    });

    test.each([
        ['is not reported for the fifth reward in a month', 4, []],
        ['is reported for the sixth reward in a month', 5, [{ templateKey: 'unusualReferrals' }]],
    ])('%s', async (_, earlierCount, expectedMail) => {
        await createCopies('referrals', earlierCount, {
            referrerId: referrer.id,
            status: 'rewarded',
            rewardMonth: '2027-03',
        });
        await driver.createCompletedJob({ helper: await signUpReferee() });
        await driver.runSchedules();
        expect(await listSentMail()).toMatchObject(expectedMail);
    });
});
