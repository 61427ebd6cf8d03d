const { PORTS } = require('../../dev/endpoints');

const BACKEND_URL = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

/** Reloads `path` with the back end unreachable. The bundle still loads, as it does on a phone. */
async function restartWithoutBackend(page, path) {
    await page.route(BACKEND_URL, (route) => route.abort());
    await page.goto(path);
}

function restoreBackend(page) {
    return page.unroute(BACKEND_URL);
}

/** Lets the next request that matches `url` reach the server, then drops its reply. */
function dropNextReply(page, url) {
    return page.route(
        url,
        async (route) => {
            await route.fetch();
            await route.abort();
        },
        { times: 1 },
    );
}

module.exports = { dropNextReply, restartWithoutBackend, restoreBackend };
