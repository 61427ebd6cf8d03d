const { execFile } = require('node:child_process');
const { promisify } = require('node:util');
const { getAuth } = require('firebase-admin/auth');
const { expectRefusal } = require('./harness/expectRefusal');
const { getWorkerProjectId } = require('./harness/projectIds');
const { createCopies, getDocument, listDocuments, listSentMail } = require('./harness/records');
const { DECISION_TEXT, ISSUE } = require('./harness/scenarios');
const { setUpBackend } = require('./harness/setUpBackend');

const driver = setUpBackend();
let agent;
beforeEach(async () => {
    agent = await driver.createSupportAgent();
});

function listDisputes(user, cursor) {
    return driver.callAction(user, 'listCases', { queue: 'disputes', cursor });
}

describe('a dispute', () => {
    test('is mailed to support once', async () => {
        const { helper, taskId, caseId } = await driver.createDisputedJob();
        await driver.sendEvent(helper, taskId, 'answerIssue', ISSUE);
        await driver.runSchedules();
        await driver.runSchedules();
        expect(await listSentMail()).toMatchObject([
            { templateKey: 'dispute', variables: { caseId } },
        ]);
    });

    test('shows both statements and both parties', async () => {
        const { poster, helper, taskId, caseId } = await driver.createDisputedJob();
        await driver.sendEvent(helper, taskId, 'answerIssue', { text: 'It was dry when I left.' });
        expect(await driver.callAction(agent, 'getCase', { caseId })).toMatchObject({
            createdAt: expect.any(Number),
            parties: [{ phone: poster.phone }, { phone: helper.phone }],
            events: [
                { role: 'helper', details: { text: 'It was dry when I left.' } },
                { role: 'poster', details: ISSUE },
                { event: 'assign' },
                { event: 'post' },
            ],
        });
    });

    test("puts support's reason on the timeline", async () => {
        const { taskId, caseId } = await driver.createDisputedJob();
        await driver.decideCase(caseId, 'refund');
        expect(await listDocuments('tasks', taskId, 'events')).toContainEqual(
            expect.objectContaining({ event: 'resolveRefund', details: { text: DECISION_TEXT } }),
        );
    });

    test('can be neither read nor decided after its decision', async () => {
        const { caseId } = await driver.createDisputedJob();
        await driver.decideCase(caseId, 'release');
        await expectRefusal(driver.decideCase(caseId, 'refund'), 'caseClosed');
        await expectRefusal(driver.callAction(agent, 'getCase', { caseId }), 'caseClosed');
    });

    test('cannot be closed without moving the money', async () => {
        const { caseId } = await driver.createDisputedJob();
        await expectRefusal(driver.decideCase(caseId, 'dismiss'), 'notAllowed');
    });

    test('is closed to an agent who is a party to it', async () => {
        const { caseId } = await driver.createDisputedJob({ helper: agent });
        const decision = { caseId, decision: 'release', text: DECISION_TEXT };
        expect((await listDisputes(agent)).items).toEqual([]);
        await expectRefusal(driver.callAction(agent, 'getCase', { caseId }), 'ownCase');
        await expectRefusal(driver.callAction(agent, 'decideCase', decision), 'ownCase');
    });
});

test('the queue pages oldest first, with no gap or repeat', async () => {
    const { caseId } = await driver.createDisputedJob();
    await createCopies(
        'supportCases',
        25,
        { ...(await getDocument('supportCases', caseId)), createdAt: new Date(driver.clock.now()) },
        'dispute_task',
    );
    const firstPage = await listDisputes(agent);
    const secondPage = await listDisputes(agent, firstPage.cursor);
    const caseIds = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
    expect(caseIds[0]).toBe(caseId);
    expect(caseIds.toSorted()).toEqual((await listDocuments('supportCases')).map(({ id }) => id));
    expect(secondPage.cursor).toBeNull();
});

test('every support action is logged', async () => {
    const { caseId } = await driver.createDisputedJob();
    await listDisputes(agent);
    await driver.callAction(agent, 'getCase', { caseId });
    await driver.callAction(agent, 'decideCase', {
        caseId,
        decision: 'release',
        text: DECISION_TEXT,
    });
    const entries = (await listDocuments('auditLog')).sort(
        (first, second) => first.createdAt - second.createdAt,
    );
    expect(entries).toMatchObject([
        { agentId: agent.id, action: 'list' },
        { agentId: agent.id, action: 'read', caseId },
        { agentId: agent.id, action: 'release', caseId, text: DECISION_TEXT },
    ]);
});

describe('scripts/setSupportRole.js', () => {
    function runRoleScript(command, phone) {
        const scriptPath = require.resolve('../../scripts/setSupportRole');
        const args = [scriptPath, command, phone, '--project', getWorkerProjectId()];
        return promisify(execFile)(process.execPath, args, { env: process.env });
    }

    test('grants the role', async () => {
        const user = await driver.signUp();
        await runRoleScript('grant', user.phone);
        expect((await getAuth().getUser(user.id)).customClaims).toEqual({ support: true });
        expect(await listDocuments('auditLog')).toMatchObject([
            { action: 'grantSupport', userId: user.id },
        ]);
    });

    test('revokes the role with immediate effect', async () => {
        await runRoleScript('revoke', agent.phone);
        await expectRefusal(listDisputes(agent), 'notAllowed');
    });

    test.each([
        ['a number with no account', 'grant', 'No account has the number +918123456789'],
        ['an unknown command', 'promote', 'Usage:'],
    ])('fails for %s', async (_, command, expectedText) => {
        await expect(runRoleScript(command, '8123456789')).rejects.toMatchObject({
            code: 1,
            stderr: expect.stringContaining(expectedText),
        });
    });
});
