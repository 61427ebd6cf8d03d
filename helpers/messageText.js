import { formatRupees } from '../functions/domain/money';
import { PHRASES } from '../functions/domain/phrases';
import { formatDayAndTime } from './dates';
import { i18n } from './i18n';

/** Without `value`, a phrase that takes one shows "…" in its place. */
export function formatPhrase(key, value) {
    const valueType = PHRASES[key]?.valueType;
    const formatValue = { amount: formatRupees, time: formatDayAndTime }[valueType];
    // A newer version of the app can send a phrase that this one lacks.
    return i18n.t([`phrases.${key}`, 'chat.unknownPhrase'], {
        value: value && formatValue ? formatValue(value) : '…',
    });
}

/** Returns the typed text as written, or the phrase in the reader's language. */
export function getMessageText({ text, phraseKey, phraseValue }) {
    return phraseKey ? formatPhrase(phraseKey, phraseValue) : text;
}

export function getMessagePreview(message) {
    if (message.imageUrl) {
        return i18n.t('chat.photo');
    }
    return message.voiceUrl ? i18n.t('media.voiceNote') : getMessageText(message);
}
