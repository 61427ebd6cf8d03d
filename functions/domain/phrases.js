const { PARTIES } = require('./taskStates');

const POSTER = ['poster'];
const HELPER = ['helper'];
const ANY_STATUS = null;

/**
 * The chat phrases, which each reader sees in their own language, in the order offered.
 * `valueType` is 'amount' (paise) or 'time' (epoch milliseconds). `isInPerson` phrases are not
 * offered on online tasks.
 */
// prettier-ignore
const PHRASES = {
    canDo:          { roles: HELPER,  statuses: ['open'] },
    sendPhoto:      { roles: PARTIES, statuses: ['open', 'assigned', 'done_pending'] },
    sendVoice:      { roles: PARTIES, statuses: ['open', 'assigned'] },
    myPrice:        { roles: HELPER,  statuses: ['open'], valueType: 'amount' },
    counterOffer:   { roles: POSTER,  statuses: ['open'], valueType: 'amount', needsNegotiable: true },
    priceFinal:     { roles: PARTIES, statuses: ['open'] },
    askPrice:       { roles: POSTER,  statuses: ['open'] },
    makeOffer:      { roles: POSTER,  statuses: ['open'] },
    askMaterials:   { roles: POSTER,  statuses: ['open'], isInPerson: true },
    materialsExtra: { roles: HELPER,  statuses: ['open'], isInPerson: true },
    atGate:         { roles: HELPER,  statuses: ['assigned'], isInPerson: true },
    runningLate:    { roles: HELPER,  statuses: ['assigned'] },
    cannotFind:     { roles: HELPER,  statuses: ['assigned'], isInPerson: true },
    needPart:       { roles: HELPER,  statuses: ['assigned'], isInPerson: true },
    askWhere:       { roles: POSTER,  statuses: ['assigned'], isInPerson: true },
    comeIn:         { roles: POSTER,  statuses: ['assigned'], isInPerson: true },
    pleaseWait:     { roles: POSTER,  statuses: ['assigned'], isInPerson: true },
    bringTools:     { roles: POSTER,  statuses: ['assigned'], isInPerson: true },
    askWhen:        { roles: PARTIES, statuses: ['open', 'assigned'] },
    canComeAt:      { roles: HELPER,  statuses: ['open', 'assigned'], valueType: 'time', isInPerson: true },
    canFinishBy:    { roles: HELPER,  statuses: ['open', 'assigned'], valueType: 'time' },
    comeAt:         { roles: POSTER,  statuses: ['open', 'assigned'], valueType: 'time', isInPerson: true },
    callMe:         { roles: PARTIES, statuses: ['assigned', 'done_pending'] },
    pleaseConfirm:  { roles: HELPER,  statuses: ['done_pending'] },
    willCheck:      { roles: POSTER,  statuses: ['done_pending'] },
    goodWork:       { roles: POSTER,  statuses: ['done_pending', 'completed'] },
    pleaseReview:   { roles: PARTIES, statuses: ['completed'] },
    yes:            { roles: PARTIES, statuses: ANY_STATUS },
    no:             { roles: PARTIES, statuses: ANY_STATUS },
    thanks:         { roles: PARTIES, statuses: ANY_STATUS },
};

function listPhraseKeys(task, role) {
    return Object.keys(PHRASES).filter((key) => {
        const { roles, statuses, isInPerson, needsNegotiable } = PHRASES[key];
        return (
            roles.includes(role) &&
            (statuses === ANY_STATUS || statuses.includes(task.status)) &&
            (!isInPerson || task.mode === 'in_person') &&
            (!needsNegotiable || task.negotiable)
        );
    });
}

module.exports = { PHRASES, listPhraseKeys };
