const { releaseUploads } = require('../media/uploads');
const { runTransaction } = require('../runtime/database');

async function handleProfileUpdated({ data: { before, after } }) {
    const previousPhotoUrl = before.get('photoUrl');
    if (previousPhotoUrl && previousPhotoUrl !== after.get('photoUrl')) {
        await runTransaction((transaction) => releaseUploads(transaction, [previousPhotoUrl]));
    }
}

module.exports = { handleProfileUpdated };
