const { createServiceRegistry } = require('../domain/serviceRegistry');

const { getService, provideServices } = createServiceRegistry();

module.exports = { getService, provideServices };
