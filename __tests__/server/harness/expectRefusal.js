/** Expects the callable's `response` to reject with the named error `reason`. */
function expectRefusal(response, reason) {
    return expect(response).rejects.toHaveProperty('details.reason', reason);
}

module.exports = { expectRefusal };
