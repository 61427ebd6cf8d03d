const { LEGAL_PAGES, OPERATOR } = require('../../../functions/domain/legal');
const { legal } = require('../../../functions/locales/en.json');

test('LEGAL_PAGES lists every legal text that has sections', () => {
    expect(LEGAL_PAGES).toEqual(Object.keys(legal).filter((key) => legal[key].sections));
});

test('OPERATOR has a value for exactly the placeholders of the legal texts', () => {
    const names = Array.from(JSON.stringify(legal).matchAll(/{{(\w+)/g), ([, name]) => name);
    expect(new Set(Object.keys(OPERATOR))).toEqual(new Set(names));
});
