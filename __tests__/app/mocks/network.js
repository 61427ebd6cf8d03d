// Replaces the phone's native HTTP client, so no socket is opened. A request with no route fails
// as it does with no signal.
const routes = new Map();

/** `handleRequest({ method, url, headers, body })` returns `{ status?, json? }`. */
export function setRoute(urlPart, handleRequest) {
    routes.set(urlPart, handleRequest);
}

export function clearRoutes() {
    routes.clear();
}

async function sendRequest(request) {
    const urlPart = [...routes.keys()].find((part) => request.url.includes(part));
    if (!urlPart) {
        throw new TypeError('Network request failed');
    }
    const { status = 200, json = {} } = await routes.get(urlPart)(request);
    return { status, text: JSON.stringify(json) };
}

async function fakeFetch(url, { method = 'GET', headers = {}, body } = {}) {
    const { status, text } = await sendRequest({ method, url, headers, body });
    return { status, ok: status < 300, json: async () => JSON.parse(text) };
}

class FakeXMLHttpRequest {
    readyState = 0;
    status = 0;
    responseText = '';
    upload = {};

    open(method, url) {
        this.readyState = 1;
        this.request = { method, url, headers: {} };
    }

    setRequestHeader(name, value) {
        this.request.headers[name] = value;
    }

    async send(body) {
        const response = await sendRequest({ ...this.request, body }).catch(() => null);
        if (response) {
            this.upload.onprogress?.({ loaded: 1, total: 1 });
            this.status = response.status;
            this.responseText = response.text;
        }
        this.readyState = 4;
        this.onreadystatechange?.();
        this.onloadend?.();
    }
}

export function installFakeNetwork() {
    Object.defineProperties(globalThis, {
        fetch: { value: fakeFetch },
        XMLHttpRequest: { value: FakeXMLHttpRequest },
    });
}
