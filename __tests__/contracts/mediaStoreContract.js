/**
 * Declares the tests that every MediaStore must pass. `createUpload(text)` returns the
 * `{ uri, contentType, target }` of a new local file, and `readStoredText(url)` returns what the
 * store holds, or null.
 */
function describeMediaStoreContract(mediaStore, { createUpload, readStoredText }) {
    test("upload resolves with the target's URL", async () => {
        const upload = await createUpload('bytes');
        expect(await mediaStore.upload(upload)).toBe(upload.target.url);
    });

    test('upload stores the content of the file', async () => {
        const url = await mediaStore.upload(await createUpload('bytes'));
        expect(await readStoredText(url)).toBe('bytes');
    });

    test('upload reports progress up to 1', async () => {
        const onProgress = jest.fn();
        await mediaStore.upload({ ...(await createUpload('bytes')), onProgress });
        expect(onProgress).toHaveBeenLastCalledWith(1);
    });

    test('upload rejects with uploadFailed if the grant is refused', async () => {
        const { target, ...upload } = await createUpload('bytes');
        await expect(
            mediaStore.upload({ ...upload, target: { ...target, grant: 'invalid' } }),
        ).rejects.toMatchObject({ reason: 'uploadFailed' });
    });

    test('remove deletes the file', async () => {
        const url = await mediaStore.upload(await createUpload('bytes'));
        await mediaStore.remove(url);
        expect(await readStoredText(url)).toBeNull();
    });

    test('resolveUrl returns a URI for a stored file', async () => {
        const url = await mediaStore.upload(await createUpload('bytes'));
        expect(mediaStore.resolveUrl(url)).toMatch(/^\w+:\/\//);
    });

    test.each(['https://other.example/photo.jpg', 'file:///photo.jpg', ''])(
        'resolveUrl returns null for "%s"',
        (url) => {
            expect(mediaStore.resolveUrl(url)).toBeNull();
        },
    );
}

module.exports = { describeMediaStoreContract };
