const { getKeyedHash } = require('../../functions/accounts/oneTimeCodes');
const { DAY_MS, HOUR_MS, MINUTE_MS } = require('../../functions/domain/durations');
const { expectRefusal } = require('./harness/expectRefusal');
const { takeLoggedErrors } = require('./harness/logger');
const { createCopies, getAccount, listDocuments, listSentMail } = require('./harness/records');
const { setUpBackend } = require('./harness/setUpBackend');

const PHONE = '+918123456789';
const driver = setUpBackend();

async function sendCode(phone = PHONE, headers = {}) {
    await driver.callAction(null, 'sendSignInCode', { phone, language: 'te' }, headers);
    return driver.getLatestCode(phone);
}

function verifyCode(code, phone = PHONE) {
    return driver.callAction(null, 'verifySignInCode', { phone, language: 'te', code });
}

function getWrongCode(code) {
    return code === '000000' ? '000001' : '000000';
}

async function submitInvalidCodes(code, guessCount) {
    for (let index = 0; index < guessCount; index += 1) {
        await expectRefusal(verifyCode(getWrongCode(code)), 'codeWrong');
    }
}

async function sendCodes(sendCount, intervalMs) {
    for (let index = 0; index < sendCount; index += 1) {
        await sendCode();
        driver.clock.advance(intervalMs);
    }
}

describe('a correct code', () => {
    test('creates an account', async () => {
        const { userId } = await verifyCode(await sendCode());
        expect(await getAccount({ id: userId })).toMatchObject({
            phone: PHONE,
            language: 'te',
            credits: 0,
        });
    });

    test('returns a custom token for the user', async () => {
        const { token, userId } = await verifyCode(await sendCode());
        expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url')).uid).toBe(userId);
    });

    test('signs in to one account however the number is typed', async () => {
        for (const phone of ['8123456789', '081234 56789', '+91-81234-56789', '८१२३४५६७८९']) {
            await verifyCode(await sendCode(phone), phone);
            driver.clock.advance(MINUTE_MS);
        }
        expect(await listDocuments('users')).toHaveLength(1);
    });

    test('works on the fifth guess', async () => {
        const code = await sendCode();
        await submitInvalidCodes(code, 4);
        expect(await verifyCode(code)).toHaveProperty('token');
    });

    test('works after four minutes', async () => {
        const code = await sendCode();
        driver.clock.advance(4 * MINUTE_MS);
        expect(await verifyCode(code)).toHaveProperty('token');
    });
});

describe('a code is refused', () => {
    test('when it is wrong, and no account is created', async () => {
        await submitInvalidCodes(await sendCode(), 1);
        expect(await listDocuments('users')).toEqual([]);
    });

    test('after five minutes', async () => {
        const code = await sendCode();
        driver.clock.advance(5 * MINUTE_MS);
        await expectRefusal(verifyCode(code), 'codeExpired');
    });

    test('when it is reused', async () => {
        const code = await sendCode();
        await verifyCode(code);
        await expectRefusal(verifyCode(code), 'codeExpired');
    });

    test('for another number', async () => {
        await expectRefusal(verifyCode(await sendCode(), '9123456789'), 'codeExpired');
    });

    test('when it was sent for another purpose', async () => {
        const user = await driver.createUser();
        await driver.callAction(user, 'sendPayoutCode');
        const code = await driver.getLatestCode(user.phone);
        await expectRefusal(verifyCode(code, user.phone), 'codeExpired');
    });

    test('after five wrong guesses', async () => {
        const code = await sendCode();
        await submitInvalidCodes(code, 5);
        await expectRefusal(verifyCode(code), 'codeLocked');
    });

    test('after 20 wrong guesses in a day, across resends', async () => {
        for (let index = 0; index < 4; index += 1) {
            await submitInvalidCodes(await sendCode(), 5);
            driver.clock.advance(HOUR_MS);
        }
        await expectRefusal(verifyCode(await sendCode()), 'rateLimited');
    });
});

describe('sending a code', () => {
    test.each(['1800123456', '+14155550123', '81234'])('sends no SMS to %s', async (phone) => {
        await expectRefusal(sendCode(phone), 'phoneInvalid');
        expect(await driver.services.sms.listLatest()).toEqual([]);
    });

    test('is refused within 30 s of the last, with the wait', async () => {
        await sendCode();
        const { details } = await sendCode().catch((error) => error);
        expect(details.reason).toBe('rateLimited');
        expect(details.waitSecs).toBeLessThanOrEqual(30);
    });

    test('is refused after five in an hour', async () => {
        await sendCodes(5, MINUTE_MS / 2);
        await expectRefusal(sendCode(), 'rateLimited');
    });

    test('is refused after ten, until a day has passed', async () => {
        await sendCodes(10, HOUR_MS);
        await expectRefusal(sendCode(), 'rateLimited');
        driver.clock.advance(DAY_MS - 10 * HOUR_MS);
        expect(await sendCode()).toMatch(/^\d{6}$/);
    });

    test('is limited by the last forwarded IP address', async () => {
        await driver.seedRateLimitCounter('codePerIpAddress', getKeyedHash('203.0.113.7'));
        await sendCode(PHONE, { 'x-forwarded-for': '203.0.113.7' });
        const headers = { 'x-forwarded-for': '198.51.100.1, 203.0.113.7' };
        await expectRefusal(sendCode('9123456789', headers), 'rateLimited');
    });

    test('replies the same with and without an account', async () => {
        const { phone } = await driver.createUser();
        const reply = await driver.callAction(null, 'sendSignInCode', { phone, language: 'en' });
        expect(
            await driver.callAction(null, 'sendSignInCode', { phone: PHONE, language: 'en' }),
        ).toEqual(reply);
    });

    test('stores neither the code nor the number', async () => {
        const code = await sendCode();
        const storedText = JSON.stringify([
            await listDocuments('oneTimeCodes'),
            await listDocuments('rateLimits'),
        ]);
        expect(storedText).toContain('codeHash');
        expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|8123456789`));
    });

    test('reports a failed SMS without logging the number', async () => {
        jest.spyOn(driver.services.sms, 'send').mockRejectedValue(
            new Error(`No route to ${PHONE}`),
        );
        await expectRefusal(sendCode(), 'smsFailed');
        expect(takeLoggedErrors()).toEqual([
            { message: 'SMS send failed', purpose: 'signIn', errorName: 'Error' },
        ]);
    });

    test("mails support once about an unusual day's total", async () => {
        await createCopies('oneTimeCodes', 2001, { sentAt: new Date(driver.clock.now()) });
        await driver.runSchedules();
        await driver.runSchedules();
        expect(await listSentMail()).toMatchObject([{ templateKey: 'unusualCodeVolume' }]);
    });
});
