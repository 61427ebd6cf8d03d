const { expect, test } = require('./support/fixtures');
const { dropReplies } = require('./support/network');
const { createAssignedJob } = require('./support/scenarios');
const { fillField, getText, tapButton, tapRadio } = require('./support/steps');

// Posting, checkout, chat and Mark Done have such tests beside their other tests.
const FORMS = {
    'an offer': {
        getPath: async (driver, { poster }) => `/task/${await driver.postTask(poster)}`,
        open: (page) => tapButton(page, 'Make Offer'),
        field: ['Your price', '650'],
        submitLabel: 'Send offer',
        expectedText: 'Your offer is sent.',
    },
    'a review': {
        async getPath(driver, job) {
            await driver.completeJob(job);
            return `/review/${job.taskId}`;
        },
        open: (page) => tapRadio(page, '5 stars'),
        field: ['Comment', 'A good poster.'],
        submitLabel: 'Save review',
        expectedText: 'Thank you for your review.',
    },
    'an issue': {
        getPath: (driver, job) => job.jobPath,
        async open(page) {
            await tapButton(page, 'Raise Issue');
            await tapRadio(page, 'Something else');
        },
        field: ['What happened?', 'Nobody opened the door.'],
        submitLabel: 'Send to support',
        expectedText: 'The helper raised an issue',
    },
    'payout details': {
        getPath: () => '/payout',
        field: ['UPI ID', 'harish@okaxis'],
        submitLabel: 'Save',
        expectedText: 'Your payout details are saved.',
    },
    'a profile': {
        getPath: () => '/profile/edit',
        field: ['Your name', 'Hari'],
        submitLabel: 'Save',
        expectedText: 'Namaste, Hari',
    },
    'a report': {
        getPath: (driver, { poster }) => `/user/${poster.id}`,
        async open(page) {
            await tapButton(page, 'Block or report');
            await tapButton(page, /Report to support/);
            await tapRadio(page, 'Spam');
        },
        field: ['What happened?', 'The same task ten times.'],
        submitLabel: 'Send to support',
        expectedText: 'Thank you. Support has your report.',
    },
};

for (const [name, { getPath, open, field, submitLabel, expectedText }] of Object.entries(FORMS)) {
    test(`a connection cut while saving ${name} keeps the text and can be retried`, async ({
        openApp,
        driver,
    }) => {
        const [label, typedText] = field;
        const job = await createAssignedJob(driver);
        const page = await openApp({ user: job.helper, path: await getPath(driver, job) });
        await open?.(page);
        await fillField(page, label, typedText);
        const restoreReplies = await dropReplies(page);

        await tapButton(page, submitLabel);
        await expect(getText(page, /We could not connect/)).toBeVisible();
        await expect(page.getByRole('textbox', { name: label })).toHaveValue(typedText);

        await restoreReplies();
        await tapButton(page, submitLabel);
        await expect(getText(page, expectedText)).toBeVisible();
    });
}
