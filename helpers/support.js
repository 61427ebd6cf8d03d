import { callAction } from './callable';

export function fetchCasePage({ queue }, cursor) {
    return callAction('support', 'listCases', { queue, cursor });
}

/** Returns null if the case is closed. */
export async function fetchCase(caseId) {
    try {
        return await callAction('support', 'getCase', { caseId });
    } catch (error) {
        if (error.reason === 'caseClosed') {
            return null;
        }
        throw error;
    }
}

export function decideCase(caseId, decision, text) {
    return callAction('support', 'decideCase', { caseId, decision, text });
}
