import * as Speech from 'expo-speech';
import { RequestError } from '../functions/domain/RequestError';
import { SECOND_MS } from '../functions/domain/durations';

// A device with no speech engine never answers the request for its voices.
const VOICE_LIST_TIMEOUT_MS = 3 * SECOND_MS;
const SCRIPT_PATTERNS = { te: /[\u0c00-\u0c7f]/, hi: /[\u0900-\u097f]/ };

function detectLanguage(text) {
    return (
        Object.keys(SCRIPT_PATTERNS).find((language) => SCRIPT_PATTERNS[language].test(text)) ??
        'en'
    );
}

async function listVoiceLanguages() {
    const timeout = new Promise((resolve) => setTimeout(() => resolve([]), VOICE_LIST_TIMEOUT_MS));
    const voices = await Promise.race([Speech.getAvailableVoicesAsync(), timeout]);
    return voices.map((voice) => voice.language.slice(0, 2));
}

/** Reads each of `texts` aloud in the language of its script. Resolves when the speech ends. */
export async function speakTexts(texts) {
    const utterances = texts
        .filter(Boolean)
        .map((text) => ({ text, language: detectLanguage(text) }));
    const voiceLanguages = await listVoiceLanguages();
    const unsupported = utterances.find(({ language }) => !voiceLanguages.includes(language));
    if (unsupported) {
        throw new RequestError('noVoice', { context: unsupported.language });
    }
    await Speech.stop();
    await Promise.all(
        utterances.map(
            ({ text, language }) =>
                new Promise((resolve) => {
                    Speech.speak(text, {
                        language,
                        onDone: resolve,
                        onStopped: resolve,
                        onError: resolve,
                    });
                }),
        ),
    );
}

export function stopSpeaking() {
    return Speech.stop();
}
