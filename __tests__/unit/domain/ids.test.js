const { idSchema } = require('../../../functions/domain/fieldSchemas');
const { getCompositeId } = require('../../../functions/domain/ids');

test('a composite id is the task id, an underscore and the user id', () => {
    expect(getCompositeId(idSchema.parse('task1'), idSchema.parse('User1'))).toBe('task1_User1');
});

test.each(['', 'a_b', 'a/b', '..', 'a\n', 'a'.repeat(65)])('idSchema rejects %j', (id) => {
    expect(idSchema.safeParse(id).success).toBe(false);
});
