import { callAction } from './callable';

export function fetchCasePage({ queue }, cursor) {
    return callAction('support', 'listCases', { queue, cursor });
}

export function fetchCase(caseId) {
    return callAction('support', 'getCase', { caseId });
}

export function decideCase(caseId, decision, text) {
    return callAction('support', 'decideCase', { caseId, decision, text });
}
