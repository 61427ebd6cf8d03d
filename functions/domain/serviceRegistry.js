const { RequestError } = require('./RequestError');

/** Creates the holder of the services that an entry point passes in. */
function createServiceRegistry() {
    let services = {};
    return {
        provideServices(providedServices) {
            services = providedServices;
        },
        getService(name) {
            if (!services[name]) {
                throw new Error(`Service "${name}" was not passed to provideServices()`);
            }
            return services[name];
        },
    };
}

/** Creates the implementation of an interface that has no adapter: every method rejects. */
function createUnconnectedService(service, methodNames) {
    const rejectCall = () => Promise.reject(new RequestError('serviceNotConnected', { service }));
    return Object.fromEntries(methodNames.map((name) => [name, rejectCall]));
}

module.exports = { createServiceRegistry, createUnconnectedService };
