const { listUploadUrls } = require('../domain/media');
const {
    getCollection,
    getCollectionGroup,
    getRef,
    runTransaction,
} = require('../runtime/database');
const { createDueJob } = require('../runtime/jobs');
const { getService } = require('../services');

function listReferenceQueries(url) {
    return [
        getCollection('tasks').where('imageUrls', 'array-contains', url),
        getCollection('tasks').where('voiceUrl', '==', url),
        getCollection('users').where('photoUrl', '==', url),
        getCollection('offers').where('voiceUrl', '==', url),
        getCollectionGroup('messages').where('imageUrl', '==', url),
        getCollectionGroup('messages').where('voiceUrl', '==', url),
        getCollectionGroup('events').where('mediaUrls', 'array-contains', url),
    ];
}

async function removeUpload(upload) {
    await Promise.all(listUploadUrls(upload.url).map((url) => getService('media').remove(url)));
    await getRef('uploads', upload.id).delete();
}

async function removeUploadIfUnused(uploadId) {
    const uploadRef = getRef('uploads', uploadId);
    const unusedUpload = await runTransaction(async (transaction) => {
        const upload = await transaction.get(uploadRef);
        if (!upload) {
            return null;
        }
        const references = await Promise.all(
            listReferenceQueries(upload.url).map((query) => transaction.list(query.limit(1))),
        );
        const isUsed = references.flat().length > 0;
        // `isRemoving` stops a new attachment between this check and the removal.
        transaction.update(uploadRef, isUsed ? { checkAt: null } : { isRemoving: true });
        return isUsed ? null : upload;
    });
    if (unusedUpload) {
        await removeUpload(unusedUpload);
    }
}

const removeUnusedUploads = createDueJob('uploads', 'checkAt', removeUploadIfUnused);

module.exports = { removeUnusedUploads, removeUpload };
