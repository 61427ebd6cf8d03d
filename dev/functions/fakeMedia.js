const { mkdir, rm, writeFile } = require('node:fs/promises');
const path = require('node:path');
const express = require('express');
const { getAuth } = require('firebase-admin/auth');
const { getRecord, getRef } = require('../../functions/runtime/database');
const { createRandomId } = require('../../functions/runtime/randomId');
const { getFunctionUrl } = require('../endpoints');
const { getFaults, setFaults } = require('./faults');

const BASE_URL = getFunctionUrl('fakeMedia');
const FILE_ROUTE = /^\/(\w+\/\w+(?:\.\w+){1,2})$/;

/** Creates a fake MediaService. Its `app` serves, stores and deletes the files over HTTP. */
function createFakeMedia(stateDirectory) {
    const root = path.join(stateDirectory, 'media');
    const removeFile = (filePath) => rm(path.join(root, filePath), { force: true });
    const app = express();

    app.get(FILE_ROUTE, (request, response) => {
        response.sendFile(request.params[0], { root, maxAge: '1y', immutable: true });
    });

    app.put(FILE_ROUTE, async (request, response) => {
        const filePath = request.params[0];
        const grant = await getRecord(getRef('fakeUploadGrants', String(request.query.grant)));
        if (grant?.path !== filePath || request.rawBody.length > grant.maxBytes) {
            response.sendStatus(403);
            return;
        }
        if ((await getFaults()).upload === 'failNext') {
            await setFaults({ upload: 'normal' });
            response.sendStatus(503);
            return;
        }
        await mkdir(path.join(root, path.dirname(filePath)), { recursive: true });
        await writeFile(path.join(root, filePath), request.rawBody);
        response.sendStatus(204);
    });

    app.delete(FILE_ROUTE, async (request, response) => {
        const { uid } = await getAuth().verifyIdToken(request.get('X-Id-Token'));
        const isOwner = path.dirname(request.params[0]) === uid;
        if (isOwner) {
            await removeFile(request.params[0]);
        }
        response.sendStatus(isOwner ? 204 : 403);
    });

    return {
        app,
        async authoriseUpload({ path: filePath, maxBytes }) {
            const grant = createRandomId();
            await getRef('fakeUploadGrants', grant).set({ path: filePath, maxBytes });
            return { url: `${BASE_URL}/${filePath}`, grant };
        },
        remove: (url) => removeFile(url.slice(BASE_URL.length + 1)),
    };
}

module.exports = { createFakeMedia };
