const {
    filesSchema,
    imageUrlsSchema,
    voiceNoteSchema,
} = require('../../../functions/domain/fieldSchemas');
const {
    MAX_FILE_COUNT,
    MAX_IMAGE_COUNT,
    MAX_VOICE_SECS,
    MEDIA_FORMATS,
    listUploadUrls,
    parseMediaUrl,
} = require('../../../functions/domain/media');

const IMAGE_URL = 'https://media.example/user1/upload1.jpg';
const THUMBNAIL_URL = 'https://media.example/user1/upload1.thumb.jpg';
const VOICE_URL = 'https://media.example/user1/upload2.m4a';
const FILE = {
    url: 'https://media.example/user1/upload3.bin',
    name: 'logo.svg',
    byteCount: MEDIA_FORMATS.bin.maxBytes,
};

test('parseMediaUrl returns the owner, upload and extension', () => {
    expect(parseMediaUrl(IMAGE_URL)).toEqual({
        ownerId: 'user1',
        uploadId: 'upload1',
        extension: 'jpg',
    });
});

test.each(['', 'upload1.jpg', THUMBNAIL_URL])('parseMediaUrl returns null for %j', (url) => {
    expect(parseMediaUrl(url)).toBeNull();
});

test('only an image has a thumbnail', () => {
    expect(listUploadUrls(IMAGE_URL)).toEqual([IMAGE_URL, THUMBNAIL_URL]);
    expect(listUploadUrls(VOICE_URL)).toEqual([VOICE_URL]);
});

test.each([
    ['accepts the most images', Array(MAX_IMAGE_COUNT).fill(IMAGE_URL), true],
    ['rejects one more', Array(MAX_IMAGE_COUNT + 1).fill(IMAGE_URL), false],
    ['rejects a voice note', [VOICE_URL], false],
])('imageUrlsSchema %s', (_, urls, isValid) => {
    expect(imageUrlsSchema.safeParse(urls).success).toBe(isValid);
});

test.each([
    ['accepts the longest note', { url: VOICE_URL, secs: MAX_VOICE_SECS }, true],
    ['rejects a longer note', { url: VOICE_URL, secs: MAX_VOICE_SECS + 1 }, false],
    ['rejects an empty note', { url: VOICE_URL, secs: 0 }, false],
    ['rejects an image', { url: IMAGE_URL, secs: 7 }, false],
])('voiceNoteSchema %s', (_, voiceNote, isValid) => {
    expect(voiceNoteSchema.safeParse(voiceNote).success).toBe(isValid);
});

test.each([
    ['accepts the most files of the largest size', Array(MAX_FILE_COUNT).fill(FILE), true],
    ['rejects one more', Array(MAX_FILE_COUNT + 1).fill(FILE), false],
    ['rejects a larger file', [{ ...FILE, byteCount: FILE.byteCount + 1 }], false],
    ['rejects a file with no name', [{ ...FILE, name: '' }], false],
    ['rejects an image', [{ ...FILE, url: IMAGE_URL }], false],
])('filesSchema %s', (_, files, isValid) => {
    expect(filesSchema.safeParse(files).success).toBe(isValid);
});
