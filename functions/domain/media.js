const MEGABYTE = 1024 * 1024;
const MAX_IMAGE_COUNT = 5;
const MAX_FILE_COUNT = 5;
const MAX_VOICE_SECS = 120;
// Keyed by file extension. Phones record m4a; browsers record webm. A delivered file is
// stored as `bin`, so that a browser downloads it and never renders it.
const MEDIA_FORMATS = {
    jpg: { contentType: 'image/jpeg', maxBytes: 10 * MEGABYTE },
    m4a: { contentType: 'audio/mp4', maxBytes: 4 * MEGABYTE },
    bin: { contentType: 'application/octet-stream', maxBytes: 25 * MEGABYTE },
    webm: { contentType: 'audio/webm', maxBytes: 4 * MEGABYTE },
};
const MEDIA_PATH = /\/([A-Za-z0-9]+)\/([A-Za-z0-9]+)\.([a-z0-9]+)$/;

/** Parses `<base URL>/<ownerId>/<uploadId>.<extension>`; returns null for any other `url`. */
function parseMediaUrl(url) {
    const match = url.match(MEDIA_PATH);
    return match && { ownerId: match[1], uploadId: match[2], extension: match[3] };
}

/** Maps the URL or path of an image to that of the thumbnail uploaded with it. */
function getThumbnailUrl(imageUrl) {
    return imageUrl.replace(/\.jpg$/, '.thumb.jpg');
}

/** Returns the URLs of all files in one upload: an image and its thumbnail, or a single file. */
function listUploadUrls(url) {
    return url.endsWith('.jpg') ? [url, getThumbnailUrl(url)] : [url];
}

module.exports = {
    MAX_FILE_COUNT,
    MAX_IMAGE_COUNT,
    MAX_VOICE_SECS,
    MEDIA_FORMATS,

    getThumbnailUrl,

    listUploadUrls,
    parseMediaUrl,
};
