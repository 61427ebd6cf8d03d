const { parseArgs } = require('node:util');
const { initializeApp } = require('firebase-admin/app');
const { getAuth } = require('firebase-admin/auth');
const { parseMobile } = require('../functions/domain/phone');
const { getCollection, getCollectionGroup } = require('../functions/runtime/database');

const USAGE = 'Usage: npm run support -- <grant|revoke> <mobile number> --project <project id>';

async function main() {
    const { positionals, values } = parseArgs({
        allowPositionals: true,
        options: { project: { type: 'string' } },
    });
    const [command, ...phoneParts] = positionals;
    const phone = parseMobile(phoneParts.join(' '));
    if (!['grant', 'revoke'].includes(command) || !phone || !values.project) {
        throw new Error(USAGE);
    }
    initializeApp({ projectId: values.project });
    const accounts = await getCollectionGroup('private').where('phone', '==', phone).get();
    if (accounts.empty) {
        throw new Error(`No account has the number ${phone}. Its owner must sign in once first.`);
    }
    const userId = accounts.docs[0].ref.parent.parent.id;
    await getAuth().setCustomUserClaims(userId, command === 'grant' ? { support: true } : null);
    await getCollection('auditLog').add({
        action: `${command}Support`,
        userId,
        createdAt: new Date(),
    });
    console.log(
        `User ${userId} ${command === 'grant' ? 'has' : 'no longer has'} the support role.`,
    );
}

main().catch((error) => {
    console.error(error.message);
    process.exitCode = 1;
});
