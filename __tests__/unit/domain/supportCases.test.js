const {
    DECISIONS_BY_CASE_KIND,
    QUEUE_BY_CASE_KIND,
} = require('../../../functions/domain/supportCases');
const { mail } = require('../../../functions/locales/en.json');

const CASE_KINDS = Object.keys(QUEUE_BY_CASE_KIND);

test.each(CASE_KINDS)('a %s case has a decision', (kind) => {
    expect(DECISIONS_BY_CASE_KIND[kind].length).toBeGreaterThan(0);
});

// Support creates a sanction's case itself, so that one sends no mail.
test.each(CASE_KINDS.filter((kind) => kind !== 'sanction'))(
    'a %s case has a mail template',
    (kind) => {
        expect(mail[kind]).toContain('{{caseId}}');
    },
);
