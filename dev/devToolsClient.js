const { getFunctionUrl } = require('./endpoints');

/** Calls one command of the devTools callable, from the app or from Node. */
async function callDevTools(command, input = {}, host = undefined) {
    const response = await fetch(getFunctionUrl('devTools', host), {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ data: { command, input } }),
    });
    if (!response.ok) {
        throw new Error(`devTools command "${command}" returned status ${response.status}`);
    }
    return (await response.json()).result;
}

module.exports = { callDevTools };
