const { z } = require('zod');
const { RequestError } = require('../domain/RequestError');
const { DAY_MS } = require('../domain/durations');
const { MEDIA_FORMATS, listUploadUrls, parseMediaUrl } = require('../domain/media');
const { getRef, runTransaction } = require('../runtime/database');
const { createRandomId } = require('../runtime/randomId');
const { consumeRateLimit } = require('../runtime/rateLimits');
const { addMs, getNow } = require('../runtime/time');
const { getService } = require('../services');

// How long a draft or an unsent message can hold an upload that nothing refers to.
const UNATTACHED_LIFETIME_MS = 14 * DAY_MS;

function getUploadRef(url) {
    return getRef('uploads', parseMediaUrl(url).uploadId);
}

/** Registers an upload and returns one `{ url, grant }` per file: the file, then any thumbnail. */
async function createUpload({ extension }, { userId }) {
    const paths = listUploadUrls(`${userId}/${createRandomId()}.${extension}`);
    const targets = await Promise.all(
        paths.map((path) =>
            getService('media').authoriseUpload({ path, ...MEDIA_FORMATS[extension] }),
        ),
    );
    const { url } = targets[0];
    await runTransaction(async (transaction) => {
        await consumeRateLimit(transaction, 'upload', userId);
        transaction.set(getUploadRef(url), {
            ownerId: userId,
            url,
            isRemoving: false,
            checkAt: addMs(getNow(), UNATTACHED_LIFETIME_MS),
        });
    });
    return { targets };
}

/** Throws unless each of `urls` is an existing upload of `userId`. */
async function assertOwnUploads(transaction, userId, urls) {
    const uploads = await Promise.all(urls.map((url) => transaction.get(getUploadRef(url))));
    const areAllOwned = uploads.every(
        (upload, index) =>
            upload?.ownerId === userId && upload.url === urls[index] && !upload.isRemoving,
    );
    if (!areAllOwned) {
        throw new RequestError('mediaUnavailable');
    }
}

/** Schedules the reference check of `urls`, which a document has stopped referring to. */
async function releaseUploads(transaction, urls) {
    for (const url of urls) {
        if (await transaction.get(getUploadRef(url))) {
            transaction.update(getUploadRef(url), { checkAt: getNow() });
        }
    }
}

const uploadActions = {
    createUpload: {
        access: 'signedIn',
        schema: z.object({ extension: z.enum(Object.keys(MEDIA_FORMATS)) }),
        run: createUpload,
    },
};

module.exports = { assertOwnUploads, releaseUploads, uploadActions };
