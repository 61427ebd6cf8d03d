/**
 * An expected failure. `reason` is a key of the `errors` locale namespace, and `values` holds
 * that message's placeholders.
 */
class RequestError extends Error {
    constructor(reason, values = {}) {
        super(`Request failed with reason "${reason}" and values ${JSON.stringify(values)}`);
        this.name = 'RequestError';
        this.reason = reason;
        this.values = values;
    }
}

module.exports = { RequestError };
