/** The modes of each fault that the fakes can inject. The first mode is the default. */
const FAULT_MODES = {
    reply: ['normal', 'lost', 'unavailable'],
    webhook: ['normal', 'repeated', 'reordered', 'dropped'],
    transfer: ['normal', 'delayed', 'failed', 'reversed'],
    upload: ['normal', 'failNext'],
};

module.exports = { FAULT_MODES };
