const fc = require('fast-check');
const { AREAS } = require('../../dev/sample/areas');
const { CALLABLE_ACTIONS } = require('../../functions/createFunctions');
const { getRef } = require('../../functions/runtime/database');
const { expectRefusal } = require('./harness/expectRefusal');
const { createInvalidInputArbitrary } = require('./harness/invalidInputs');
const { dumpDatabase } = require('./harness/records');
const { DECISION_TEXT, ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const ACTIONS = Object.assign({}, ...Object.values(CALLABLE_ACTIONS));
const PUBLIC_ACTIONS = ['sendSignInCode', 'verifySignInCode'];
const driver = setUpBackend();

/** Returns an input with every field set. A new action that takes input needs an entry here. */
function createValidInput(action) {
    const signIn = { phone: '8123456789', language: 'en', inviteCode: 'KRST2468' };
    const imageUrls = ['https://media.example/user1/upload1.jpg'];
    const voiceNote = { url: 'https://media.example/user1/upload2.m4a', secs: 7 };
    const task = driver.createTaskInput({
        location: AREAS.madhapur,
        addressText: 'Flat 402',
        landmark: 'Water tank',
        imageUrls,
        voiceNote,
    });
    const inputs = {
        sendSignInCode: signIn,
        verifySignInCode: { ...signIn, code: '123456' },
        reserveInviteCode: { inviteCode: 'KRST2468' },
        savePayoutDetails: {
            details: { method: 'upi', holderName: 'Ravi Kumar', upiId: 'ravi@okaxis' },
            code: '123456',
        },
        saveTask: { taskId: 'task1', sourceTaskId: 'task2', task },
        sendEvent: {
            taskId: 'task1',
            requestId: 'request1',
            event: 'raiseIssue',
            details: { ...ISSUE, imageUrls },
        },
        saveReview: { taskId: 'task1', stars: 5, comment: '' },
        createUpload: { extension: 'jpg' },
        startCheckout: {
            taskId: 'task1',
            helperId: 'user1',
            extraId: 'extra1',
            amountPaise: 80000,
            useCredit: false,
        },
        checkPayment: { paymentId: 'payment1' },
        submitReport: {
            targetId: 'user1',
            subject: 'task',
            taskId: 'task1',
            reason: 'scam',
            text: '',
        },
        submitAppeal: { sanctionId: 'sanction1', text: ISSUE.text },
        listCases: { queue: 'disputes', cursor: 'dispute_task1' },
        getCase: { caseId: 'dispute_task1' },
        decideCase: { caseId: 'dispute_task1', decision: 'refund', text: DECISION_TEXT },
    };
    return inputs[action] ?? {};
}

const OPTIONAL_FIELDS = {
    sendSignInCode: ['inviteCode'],
    verifySignInCode: ['inviteCode'],
    savePayoutDetails: ['code'],
    saveTask: ['sourceTaskId', 'imageUrls', 'voiceNote', 'addressText', 'landmark', 'hi', 'te'],
    sendEvent: ['imageUrls'],
    startCheckout: ['extraId'],
    submitReport: ['taskId', 'text'],
    listCases: ['cursor'],
};

function expectInvalidArgument(response) {
    return expect(response).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { reason: expect.stringMatching(/^[a-z][A-Za-z]+$/) },
    });
}

describe('invalid input', () => {
    test.each(Object.keys(ACTIONS))(
        'to %s gets a named error and writes nothing',
        async (action) => {
            const agent = await driver.createSupportAgent();
            const validInput = createValidInput(action);
            expect(ACTIONS[action].schema.safeParse(validInput).error).toBeUndefined();
            const documents = await dumpDatabase();
            const { arbitrary, fieldCount } = createInvalidInputArbitrary(
                validInput,
                OPTIONAL_FIELDS[action],
            );
            await fc.assert(
                fc.asyncProperty(arbitrary, (input) =>
                    expectInvalidArgument(driver.callAction(agent, action, input)),
                ),
                { seed: 1, numRuns: 10 * fieldCount },
            );
            expect(await dumpDatabase()).toEqual(documents);
        },
    );

    test.each(Object.keys(CALLABLE_ACTIONS))(
        'in the envelope of %s gets a named error',
        async (callableName) => {
            const action = fc.oneof(
                fc.jsonValue(),
                fc.constantFrom('constructor', '__proto__', 'toString'),
            );
            const envelope = fc.oneof(
                fc.jsonValue(),
                fc.record({ action, input: fc.constant({}) }),
            );
            await fc.assert(
                fc.asyncProperty(envelope, (data) =>
                    expectInvalidArgument(
                        driver.functions[callableName].run({ data, rawRequest: { headers: {} } }),
                    ),
                ),
                { seed: 1 },
            );
        },
    );
});

describe('access', () => {
    /** Input is parsed after the access check, so a null input shows who passes and runs nothing. */
    async function listActionsRefusedAs(user, reason) {
        const actions = Object.keys(ACTIONS);
        const errors = await Promise.all(
            actions.map((action) => driver.callAction(user, action, null).catch((error) => error)),
        );
        return actions.filter((action, index) => errors[index].details.reason === reason);
    }

    const privateActions = Object.keys(ACTIONS).filter(
        (action) => !PUBLIC_ACTIONS.includes(action),
    );

    test('a signed-out caller can only sign in', async () => {
        expect(await listActionsRefusedAs(null, 'signedOut')).toEqual(privateActions);
    });

    test("a deleted user's token can only sign in", async () => {
        const user = await driver.createSupportAgent();
        await driver.callAction(user, 'deleteAccount');
        expect(await listActionsRefusedAs(user, 'signedOut')).toEqual(privateActions);
    });

    test('a suspended user can only finish jobs, be paid, report, appeal and leave', async () => {
        const user = await driver.createSupportAgent();
        await getRef('users', user.id).update({ suspended: true });
        expect(await listActionsRefusedAs(user, 'invalidInput')).toEqual([
            ...PUBLIC_ACTIONS,
            'sendPayoutCode',
            'savePayoutDetails',
            'exportData',
            'deleteAccount',
            'sendEvent',
            'createUpload',
            'startCheckout',
            'checkPayment',
            'submitReport',
            'submitAppeal',
        ]);
    });

    test('the support actions, except to report and appeal, need the support role', async () => {
        expect(await listActionsRefusedAs(await driver.signUp(), 'notAllowed')).toEqual(
            Object.keys(CALLABLE_ACTIONS.support).filter(
                (action) => !['submitReport', 'submitAppeal'].includes(action),
            ),
        );
    });
});

describe('rate limits', () => {
    test.each([
        ['taskSave', (user) => driver.postTask(user)],
        [
            'taskEvent',
            async (user) => driver.sendEvent(user, await driver.postTask(user), 'cancel'),
        ],
        ['order', (user) => driver.createCheckout({ poster: user })],
        ['upload', (user) => driver.createUpload(user)],
        [
            'payee',
            (user) =>
                driver.callAction(user, 'savePayoutDetails', createValidInput('savePayoutDetails')),
        ],
        ['report', async (user) => driver.submitReport(user, await driver.createUser())],
        ['dataExport', (user) => driver.callAction(user, 'exportData')],
        [
            'review',
            async (user) => {
                const { taskId } = await driver.createCompletedJob({ poster: user });
                return driver.callAction(user, 'saveReview', { taskId, stars: 5, comment: '' });
            },
        ],
    ])('%s allows its last use and refuses the next', async (limitName, callLimitedAction) => {
        const user = await driver.createUser();
        await driver.seedRateLimitCounter(limitName, user.id);
        await callLimitedAction(user);
        await expectRefusal(callLimitedAction(user), 'rateLimited');
    });
});
