import { setRoute } from '../mocks/network';

export const TOKEN_LIFETIME_SECS = 24 * 3600;

export const FIREBASE_OPTIONS = { apiKey: 'test', projectId: 'demo-app-tests' };

function createIdToken(userId) {
    const claims = { sub: userId, iat: 0, exp: TOKEN_LIFETIME_SECS };
    return `header.${Buffer.from(JSON.stringify(claims)).toString('base64url')}.signature`;
}

/** Lets any custom token sign in as `userId`. */
export function stubAuth(userId) {
    const idToken = createIdToken(userId);
    setRoute('accounts:signInWithCustomToken', () => ({
        json: { idToken, refreshToken: 'refresh', expiresIn: TOKEN_LIFETIME_SECS },
    }));
    setRoute('accounts:lookup', () => ({ json: { users: [{ localId: userId }] } }));
}

export function stubTokenRefresh(userId) {
    setRoute('securetoken.googleapis.com', () => ({
        json: {
            access_token: createIdToken(userId),
            refresh_token: 'refresh',
            expires_in: TOKEN_LIFETIME_SECS,
        },
    }));
}

/** Answers a callable from `resultsByAction`. Returns a mock that records `(action, input)`. */
export function stubCallable(functionName, resultsByAction) {
    const recordCall = jest.fn();
    setRoute(`cloudfunctions.net/${functionName}`, ({ body }) => {
        const { action, input } = JSON.parse(body).data;
        recordCall(action, input);
        return { json: { result: resultsByAction[action] } };
    });
    return recordCall;
}

/** Accepts every message. Returns the list to which the stored texts are added. */
export function stubMessageWrites() {
    const storedTexts = [];
    const time = new Date().toISOString();
    setRoute('documents:commit', ({ body }) => {
        storedTexts.push(JSON.parse(body).writes[0].update.fields.text.stringValue);
        return { json: { commitTime: time, writeResults: [{ updateTime: time }] } };
    });
    return storedTexts;
}

export function stubCallableRefusal(functionName, reason) {
    setRoute(`cloudfunctions.net/${functionName}`, () => ({
        status: 400,
        json: { error: { status: 'FAILED_PRECONDITION', message: reason, details: { reason } } },
    }));
}
