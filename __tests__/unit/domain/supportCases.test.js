const {
    DECISIONS_BY_CASE_KIND,
    QUEUE_BY_CASE_KIND,
} = require('../../../functions/domain/supportCases');
const { mail } = require('../../../functions/locales/en.json');

test.each(Object.keys(QUEUE_BY_CASE_KIND))(
    'a %s case has a decision and a mail template',
    (kind) => {
        expect(DECISIONS_BY_CASE_KIND[kind].length).toBeGreaterThan(0);
        expect(mail[kind]).toContain('{{caseId}}');
    },
);
