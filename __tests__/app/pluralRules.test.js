import hi from '../../locales/hi.json';

test('a count of 0 takes the "one" form in Hindi on an engine with no Intl.PluralRules', async () => {
    delete Intl.PluralRules;
    const { i18n } = require('../../helpers/i18n');
    await i18n.changeLanguage('hi');
    const { creditBalance_one: oneForm, creditBalance_other: otherForm } = hi.checkout;
    expect(oneForm).not.toBe(otherForm);
    expect(i18n.t('checkout.creditBalance', { count: 0 })).toBe(oneForm.replace('{{count}}', 0));
});
