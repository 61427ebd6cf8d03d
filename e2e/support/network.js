const { PORTS } = require('../../dev/endpoints');

const BACKEND_URL = new RegExp(`:(${PORTS.auth}|${PORTS.firestore}|${PORTS.functions})/`);

const WRITE_URL = /\/(accounts|tasks|checkout|support)$|documents:commit/;

/** Reloads `path` with the back end unreachable. The bundle still loads, as it does on a phone. */
async function restartWithoutBackend(page, path) {
    await page.route(BACKEND_URL, (route) => route.abort());
    await page.goto(path);
}

function restoreBackend(page) {
    return page.unroute(BACKEND_URL);
}

async function forwardAndDropReply(route) {
    await route.fetch();
    await route.abort();
}

/** Lets the next request that matches `url` reach the server, then drops its reply. */
function dropNextReply(page, url) {
    return page.route(url, forwardAndDropReply, { times: 1 });
}

/** Drops the reply of every write until the returned function is called. */
async function dropReplies(page) {
    await page.route(WRITE_URL, forwardAndDropReply);
    return () => page.unroute(WRITE_URL);
}

module.exports = { dropNextReply, dropReplies, restartWithoutBackend, restoreBackend };
