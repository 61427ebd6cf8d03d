const { DAY_MS, HOUR_MS } = require('../../functions/domain/durations');
const { getCompositeId } = require('../../functions/domain/ids');
const { getDayKey } = require('../../functions/domain/indiaTime');
const { PAISE_PER_RUPEE } = require('../../functions/domain/money');
const { createBackend } = require('../backend/createBackend');
const { createDriver } = require('../backend/createDriver');
const { createMemoryClock } = require('../functions/fakeClock');
const { AREAS } = require('./areas');
const { offsetPoint } = require('./offsetPoint');
const { PEOPLE } = require('./people');
const { COMPLETED_TASKS, CURRENT_TASKS, REPORTS } = require('./tasks');

const COMPLETED_INTERVAL_MS = 4 * DAY_MS;
const CURRENT_INTERVAL_MS = HOUR_MS / 2;
const INVITE_CODE = 'KRST2468';

async function signUpPeople(driver) {
    const users = {};
    for (const [key, person] of Object.entries(PEOPLE)) {
        users[key] = await driver.signUp({
            ...person,
            inviteCode: person.isReferred ? INVITE_CODE : null,
        });
        if (key === 'ananya') {
            await driver.callAction(users[key], 'reserveInviteCode', { inviteCode: INVITE_CODE });
        }
        if (person.upiId) {
            await driver.savePayoutDetails(users[key], person.upiId);
        }
    }
    return users;
}

function getTaskFields(sample, index, nowMs) {
    const area = AREAS[sample.area];
    const deadlineDay = getDayKey(nowMs + (2 + (index % 4)) * DAY_MS);
    const deadline = Date.parse(`${deadlineDay}T${10 + (index % 9)}:00+05:30`);
    return {
        title: sample.title,
        category: sample.category,
        description: sample.description ?? '',
        budgetPaise: sample.rupees * PAISE_PER_RUPEE,
        negotiable: !sample.isFixed,
        location: area
            ? { ...area, ...offsetPoint(area, 0.3 + (index % 4) * 0.3, index * 83) }
            : null,
        addressText: `Flat ${201 + index}, Lake View Residency`,
        landmark: 'Opposite the water tank',
        deadline: sample.status === 'expired' ? nowMs + 2 * HOUR_MS : deadline,
    };
}

/** The steps that take an assigned task to each later status. */
const STEPS_BY_STATUS = {
    assigned: [],
    cancelled: [['poster', 'cancel']],
    done_pending: [['helper', 'markDone']],
    completed: [
        ['helper', 'markDone'],
        ['poster', 'confirm'],
    ],
    disputed: [
        ['helper', 'markDone'],
        [
            'poster',
            'raiseIssue',
            {
                issueReason: 'poor_quality',
                text: 'We agreed on two coats, and the old colour still shows.',
            },
        ],
        [
            'helper',
            'answerIssue',
            { text: 'I did two coats. The wall is damp and needs a primer first.' },
        ],
    ],
};

async function seedChat(driver, users, sample, taskId) {
    const messages = sample.chat ?? [];
    const helperKey = messages.map(([senderKey]) => senderKey).find((key) => key !== sample.poster);
    for (const [senderKey, content] of messages) {
        await driver.sendMessage(users[senderKey], getCompositeId(taskId, users[helperKey].id), {
            ...content,
            createdAt: new Date(driver.services.clock.now()),
        });
    }
}

async function seedTask(driver, users, sample, index) {
    const parties = { poster: users[sample.poster], helper: users[sample.helper] };
    const { poster, helper } = parties;
    const fields = getTaskFields(sample, index, driver.services.clock.now());
    if (!helper) {
        const taskId = await driver.postTask(poster, fields);
        await driver.functions.taskCreated.run({ params: { taskId } });
        await seedChat(driver, users, sample, taskId);
        for (const [helperKey, rupees, message] of sample.offers ?? []) {
            await driver.makeOffer(users[helperKey], taskId, {
                amountPaise: rupees * PAISE_PER_RUPEE,
                message,
            });
        }
        return;
    }
    const { taskId } = await driver.createJob(poster, helper, fields);
    await seedChat(driver, users, sample, taskId);
    if (sample.extra) {
        await driver.sendEvent(helper, taskId, 'requestExtra', sample.extra);
    }
    for (const [role, event, details] of STEPS_BY_STATUS[sample.status]) {
        await driver.sendEvent(parties[role], taskId, event, details);
    }
    if (sample.stars) {
        await driver.callAction(poster, 'saveReview', {
            taskId,
            stars: sample.stars,
            comment: sample.comment,
        });
        await driver.callAction(helper, 'saveReview', { taskId, stars: 5, comment: '' });
    }
}

async function seedReport(driver, users, { reporter, target, warning, ...fields }) {
    const caseId = await driver.submitReport(users[reporter], users[target], fields);
    if (warning) {
        await driver.callAction(users.kavya, 'decideCase', {
            caseId,
            decision: 'warn',
            text: warning,
        });
    }
}

/** Replays a month of activity through the real handlers, on a clock that ends at the present. */
async function seedSampleData() {
    const historyMs =
        COMPLETED_TASKS.length * COMPLETED_INTERVAL_MS + CURRENT_TASKS.length * CURRENT_INTERVAL_MS;
    const clock = createMemoryClock(-historyMs);
    const driver = createDriver(createBackend({ clock }));
    const users = await signUpPeople(driver);
    for (const [index, sample] of COMPLETED_TASKS.entries()) {
        clock.advance(COMPLETED_INTERVAL_MS);
        await seedTask(driver, users, { ...sample, status: 'completed' }, index);
        await driver.runSchedules();
    }
    for (const [index, sample] of CURRENT_TASKS.entries()) {
        await seedTask(driver, users, sample, index);
        clock.advance(CURRENT_INTERVAL_MS);
    }
    for (const report of REPORTS) {
        await seedReport(driver, users, report);
    }
    await driver.runSchedules();
}

module.exports = { seedSampleData };
