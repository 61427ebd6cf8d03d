const { once } = require('node:events');
const express = require('express');
const { LOOPBACK_HOST } = require('../../../dev/endpoints');

/** Serves `handler` on a free loopback port, and returns a fetch that takes a path on it. */
function setUpHttpServer(handler) {
    let server;
    beforeAll(async () => {
        // Cloud Functions provides `rawBody` in the same way.
        const parseBody = express.raw({
            type: () => true,
            verify: (request, response, rawBody) => Object.assign(request, { rawBody }),
        });
        server = express()
            .use(parseBody, (request, response) => handler(request, response))
            .listen(0, LOOPBACK_HOST);
        await once(server, 'listening');
    });
    afterAll(() => {
        server.close();
        server.closeAllConnections();
    });
    return (path, options) =>
        fetch(`http://${LOOPBACK_HOST}:${server.address().port}${path}`, options);
}

module.exports = { setUpHttpServer };
