import { RequestError } from '../functions/domain/RequestError';
import { i18n } from './i18n';

const REASON_BY_ERROR_CODE = {
    'permission-denied': 'refused',
    unavailable: 'network',
    aborted: 'busy',
    'auth/network-request-failed': 'network',
    'functions/deadline-exceeded': 'timeout',
    // The SDK reports both a failed fetch and a server crash as `internal`.
    'functions/internal': 'network',
    'functions/unavailable': 'network',
    // Before Android 10, expo-image-picker's camera also asks for the storage permission.
    ERR_USER_REJECTED_PERMISSIONS: 'cameraDenied',
};
const SECONDS_PER_MINUTE = 60;
const SECONDS_PER_HOUR = 3600;

export function toRequestError(error) {
    if (error instanceof RequestError) {
        return error;
    }
    const { reason, ...values } = error.details ?? {};
    return new RequestError(reason ?? REASON_BY_ERROR_CODE[error.code] ?? 'unknown', values);
}

function formatWait(waitSecs) {
    if (waitSecs < SECONDS_PER_MINUTE) {
        return i18n.t('durations.seconds', { count: waitSecs });
    }
    return waitSecs < SECONDS_PER_HOUR
        ? i18n.t('durations.minutes', { count: Math.ceil(waitSecs / SECONDS_PER_MINUTE) })
        : i18n.t('durations.hours', { count: Math.ceil(waitSecs / SECONDS_PER_HOUR) });
}

export function getReasonMessage(reason, values = {}) {
    const wait = values.waitSecs && formatWait(values.waitSecs);
    return i18n.t([`errors.${reason}`, 'errors.unknown'], { ...values, wait });
}

/** The one conversion from any thrown error to a message in the user's language. */
export function getErrorMessage(error) {
    const { reason, values } = toRequestError(error);
    return getReasonMessage(reason, values);
}
