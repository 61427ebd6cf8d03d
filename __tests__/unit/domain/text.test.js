const { getFirstGrapheme } = require('../../../functions/domain/text');

test.each([
    ['శ్రీనివాస్', 'శ్రీ'],
    ['प्रिया', 'प्रि'],
    [' ravi', 'R'],
    ['😀 Ravi', '😀'],
    ['', ''],
])('getFirstGrapheme(%j) is %j', (name, expectedGrapheme) => {
    expect(getFirstGrapheme(name)).toBe(expectedGrapheme);
});
