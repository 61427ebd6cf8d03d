const { imageUrlsSchema } = require('../../functions/domain/fieldSchemas');
const { getThumbnailUrl } = require('../../functions/domain/media');
const { createRandomId } = require('../../functions/runtime/randomId');

const CONTENT = 'image bytes';

/**
 * Declares the tests that every MediaService must pass. `client` does what the app does:
 * upload({ url, grant }, content) and download(url), each resolving to a fetch Response.
 */
function describeMediaServiceContract(media, client) {
    function authoriseUpload(path = `user1/${createRandomId()}.jpg`) {
        return media.authoriseUpload({ path, contentType: 'image/jpeg', maxBytes: CONTENT.length });
    }

    describe('authoriseUpload', () => {
        test('returns a URL that ends with the path and that a task accepts', async () => {
            const { url } = await authoriseUpload('user1/upload1.jpg');
            expect(imageUrlsSchema.parse([url])).toEqual([
                expect.stringMatching(/\/user1\/upload1\.jpg$/),
            ]);
        });

        test("returns a thumbnail URL that can be derived from the image's", async () => {
            const { url } = await authoriseUpload('user1/upload1.jpg');
            expect((await authoriseUpload('user1/upload1.thumb.jpg')).url).toBe(
                getThumbnailUrl(url),
            );
        });

        test('grants an upload that the URL then serves', async () => {
            const target = JSON.parse(JSON.stringify(await authoriseUpload()));
            await client.upload(target, CONTENT);
            const response = await client.download(target.url);
            expect(response.headers.get('Content-Type')).toBe('image/jpeg');
            expect(await response.text()).toBe(CONTENT);
        });

        test('grants no more than maxBytes', async () => {
            expect((await client.upload(await authoriseUpload(), `${CONTENT}!`)).ok).toBe(false);
        });

        test('grants no other path', async () => {
            const { url } = await authoriseUpload();
            await client.upload({ url, grant: (await authoriseUpload()).grant }, CONTENT);
            expect((await client.download(url)).ok).toBe(false);
        });
    });

    describe('remove', () => {
        test('stops the URL from serving the file', async () => {
            const target = await authoriseUpload();
            await client.upload(target, CONTENT);
            await media.remove(target.url);
            expect((await client.download(target.url)).ok).toBe(false);
        });

        test('resolves for a file that does not exist', async () => {
            await expect(media.remove((await authoriseUpload()).url)).resolves.toBeUndefined();
        });
    });
}

module.exports = { describeMediaServiceContract };
