/**
 * Runs `operation` as if its process died right after its first call to one of `methodNames` on
 * `service`: the call has its effect and never returns. A thrown error would not do, because the
 * caller could catch it. Resolves to whether such a call was made.
 */
async function runWithCrash(service, methodNames, operation) {
    const originalMethods = { ...service };
    const crash = new Promise((resolve) => {
        for (const methodName of methodNames) {
            service[methodName] = async (parameters) => {
                await Promise.allSettled([originalMethods[methodName](parameters)]);
                resolve(true);
                return new Promise(() => {});
            };
        }
    });
    try {
        return await Promise.race([crash, operation().then(() => false)]);
    } finally {
        Object.assign(service, originalMethods);
    }
}

module.exports = { runWithCrash };
